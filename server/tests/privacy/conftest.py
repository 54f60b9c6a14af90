from uuid import uuid4

import pytest

from starnest.accounts.services.invitations import issue_invitation_code
from starnest.accounts.services.magic_links import create_magic_link
from starnest.core.crypto import encrypt_text
from starnest.weather.models import WeatherCache
from tests.factories import TvDeviceFactory, create_client
from tests.privacy.builders import create_calendar_rows, create_photo, create_routine_rows


@pytest.fixture(autouse=True)
def disk_storage(settings, tmp_path):
    backend = "django.core.files.storage.FileSystemStorage"
    default = {"BACKEND": backend, "OPTIONS": {"location": tmp_path}}
    settings.STORAGES = {**settings.STORAGES, "default": default}
    return tmp_path


@pytest.fixture(autouse=True)
def revoked_grants(monkeypatch):
    """The refresh tokens that were revoked at Google."""
    refresh_tokens = []
    monkeypatch.setattr("starnest.calendars.services.grants.revoke_grant", refresh_tokens.append)
    return refresh_tokens


@pytest.fixture
def fill_household(clock):
    """Return a function that gives the household of `account` a row in every table."""

    def create_rows(account):
        household, now = account.household, clock.now
        create_client(account)
        create_magic_link(email=account.email, purpose="sign_in")
        invitation = household.invitations.create(invited_by=account, expires_at=now)
        issue_invitation_code(invitation=invitation)
        TvDeviceFactory(household=household)
        household.purchases.create(
            payer=account,
            store="apple",
            encrypted_reference=encrypt_text("transaction"),
            reference_hash=uuid4().hex,
            state="active",
            period_ends_at=now,
            access_ends_at=now,
            will_renew=True,
        )
        WeatherCache.objects.create(household=household, fetched_at=now, current_temp=18.5)
        create_routine_rows(household, now)
        create_calendar_rows(account, now)
        create_photo(household)

    return create_rows
