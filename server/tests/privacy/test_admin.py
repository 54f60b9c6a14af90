import runpy
from types import ModuleType

import pytest

from starnest.accounts.models import Account
from starnest.privacy import urls
from tests.factories import PASSWORD
from tests.privacy.tables import list_stored_secrets

STAFF_EMAIL = "support@example.com"


@pytest.fixture
def enabled_admin(db, settings):
    settings.ADMIN_ENABLED = True
    url_module = ModuleType("admin_urls")
    url_module.urlpatterns = runpy.run_path(urls.__file__)["urlpatterns"]
    settings.ROOT_URLCONF = url_module
    Account.objects.create_superuser(STAFF_EMAIL, PASSWORD)


@pytest.fixture
def staff_client(enabled_admin, client):
    sign_in(client, STAFF_EMAIL)
    return client


def sign_in(client, email, password=PASSWORD):
    return client.post("/admin/login/", {"username": email, "password": password})


def test_admin_is_off_by_default(client):
    assert client.get("/admin/").status_code == 404


def test_parent_cannot_sign_in(enabled_admin, client, owner):
    sign_in(client, owner.email)

    assert client.get("/admin/").status_code == 302


def test_wrong_passwords_lock_the_sign_in(enabled_admin, client):
    for _ in range(10):
        sign_in(client, STAFF_EMAIL, "not the password")

    assert "Too many failed attempts" in sign_in(client, STAFF_EMAIL).text


@pytest.mark.parametrize(
    "path",
    [
        "/admin/accounts/account/?q={owner.email}",
        "/admin/accounts/account/{owner.id}/change/",
        "/admin/households/household/?q={owner.email}",
        "/admin/households/household/{owner.household_id}/change/",
    ],
)
def test_page_shows_the_household_and_no_secret(staff_client, owner, fill_household, path):
    fill_household(owner)

    page = staff_client.get(path.format(owner=owner)).text

    assert "The Parks" in page
    assert [secret for secret in list_stored_secrets() if secret in page] == []


@pytest.mark.parametrize("action", ["change", "delete"])
def test_household_is_read_only(staff_client, household, action):
    response = staff_client.post(f"/admin/households/household/{household.id}/{action}/")

    assert response.status_code == 403


def test_staff_signs_an_account_out(staff_client, owner, owner_client):
    body = {"action": "revoke_tokens", "_selected_action": owner.id}

    staff_client.post("/admin/accounts/account/", body)

    assert not owner.tokens.exists()
