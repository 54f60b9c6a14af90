from datetime import timedelta

from django.db import transaction

from dev.demo.calendars import seed_calendars
from dev.demo.photos import seed_photos
from dev.demo.routines import seed_routines
from dev.routes.subscription import set_subscription_state
from starnest.accounts.models import Account
from starnest.accounts.services.passwords import create_account
from starnest.core.clock import get_current_time
from starnest.households.models import Role
from starnest.households.services import create_household, create_member

DEMO_EMAIL = "sam@example.com"
DEMO_PASSWORD = "starnest-demo"
HISTORY_LENGTH = timedelta(days=45)

MEMBERS = [
    {"name": "Mira", "color": "#FF8A65", "avatar": "🦊", "role": Role.CHILD},
    {"name": "Theo", "color": "#44C8CA", "avatar": "🦖", "role": Role.CHILD},
    {"name": "Juno", "color": "#C9A8F0", "avatar": "🦄", "role": Role.CHILD},
    {"name": "Sam", "color": "#64B5F6", "avatar": "🐻", "role": Role.PARENT},
]


@transaction.atomic
def seed_demo_household() -> None:
    """Create the test login and its household, unless the login exists."""
    if Account.objects.filter(email=DEMO_EMAIL).exists():
        return
    household = create_household(
        owner=create_account(email=DEMO_EMAIL, password=DEMO_PASSWORD),
        name="The Riveras",
        timezone="Europe/London",
        lat=53.79648,
        lon=-1.54785,
        place_label="Leeds, United Kingdom",
    )
    set_subscription_state(household=household, state="active")
    created_at = get_current_time() - HISTORY_LENGTH
    members = [
        create_member(household_id=household.id, created_at=created_at, **fields)
        for fields in MEMBERS
    ]
    for seed in (seed_routines, seed_calendars, seed_photos):
        household.refresh_from_db()
        seed(household, members)
