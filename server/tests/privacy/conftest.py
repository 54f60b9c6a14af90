from datetime import date
from uuid import uuid4

import pytest
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage

from starnest.accounts.services.invitations import issue_invitation_code
from starnest.accounts.services.magic_links import create_magic_link
from starnest.calendars.models import GoogleAuthorization
from starnest.core.crypto import encrypt_text
from starnest.photos.storage import generate_object_key, get_file_keys
from starnest.rewards.models import Goal
from starnest.routines.models import DayRecord
from starnest.weather.models import WeatherCache
from tests.factories import MemberFactory, TvDeviceFactory, create_client

DATE = date(2027, 1, 4)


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


def create_photo(household, content=b"jpeg"):
    object_key = generate_object_key(household.id)
    for key in get_file_keys(object_key):
        default_storage.save(key, ContentFile(content))
    return household.photos.create(object_key=object_key, width=4, height=3)


def create_google_account(account):
    return account.household.google_accounts.create(
        connected_by=account,
        email=account.email,
        email_hash=uuid4().hex,
        refresh_token_encrypted=encrypt_text(f"refresh token of {account.email}"),
    )


def create_routine_rows(household, now):
    member = MemberFactory(household=household)
    routine = member.routines.create(title="Morning", days=127, block="morning", updated_at=now)
    task = member.tasks.create(routine=routine, title="Brush teeth", icon="🪥", stars=2, sort=0)
    member.completions.create(
        task=task, local_date=DATE, completed_at=now, source="tv", stars_awarded=2
    )
    member.ledger_entries.create(sequence=1, delta=2, reason="task")
    DayRecord.objects.create(member=member, local_date=DATE)
    household.excused_periods.create(first_date=DATE, last_date=DATE).members.add(member)
    Goal.objects.create(member=member, reward=household.rewards.create(title="Film", cost=5))


def create_calendar_rows(account, now):
    household = account.household
    span = {"all_day": True, "start_date": DATE, "end_date": date(2027, 1, 5)}
    link = household.calendar_links.create(
        source="google", google_account=create_google_account(account), name="Family"
    )
    link.events.create(household=household, title="Dentist", **span)
    household.events.create(title="Picnic", timezone=household.timezone, **span)
    household.calendar_links.create(
        source="feed", name="School", feed_url_encrypted=encrypt_text("https://school.example")
    )
    GoogleAuthorization.objects.create(account=account, expires_at=now)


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
            expires_at=now,
            will_renew=True,
        )
        WeatherCache.objects.create(household=household, fetched_at=now, current_temp=18.5)
        create_routine_rows(household, now)
        create_calendar_rows(account, now)
        create_photo(household)

    return create_rows
