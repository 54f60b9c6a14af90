import pytest

from tests.routines.driver import MemberDriver


@pytest.fixture
def driver(member, owner_client, tv_client):
    return MemberDriver(member, phone=owner_client, tv=tv_client)


@pytest.fixture
def routine(driver):
    """A daily morning routine with one task worth 2 stars."""
    return driver.create_routine()


@pytest.fixture
def task(routine):
    return routine["tasks"][0]
