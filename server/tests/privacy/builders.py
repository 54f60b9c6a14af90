from datetime import date
from uuid import uuid4

from django.core.files.base import ContentFile
from django.core.files.storage import default_storage

from starnest.calendars.models import GoogleAuthorization
from starnest.core.crypto import encrypt_text
from starnest.photos.storage import generate_object_key, get_file_keys
from starnest.rewards.models import Goal
from starnest.routines.models import DayRecord
from tests.factories import MemberFactory

DATE = date(2027, 1, 4)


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
