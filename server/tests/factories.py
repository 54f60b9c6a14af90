from datetime import timedelta

import factory
from factory.django import DjangoModelFactory, Password
from rest_framework.test import APIClient

from starnest.accounts.models import Account, AccountToken
from starnest.core.clock import get_current_time
from starnest.core.crypto import generate_token, hash_token
from starnest.devices.models import TV_TOKEN_PREFIX, TvDevice
from starnest.households.models import Household, Member
from starnest.subscriptions.models import Subscription

PASSWORD = "correct horse battery"


class SubscriptionFactory(DjangoModelFactory):
    class Meta:
        model = Subscription

    state = "active"
    expires_at = factory.LazyFunction(lambda: get_current_time() + timedelta(days=3650))


class HouseholdFactory(DjangoModelFactory):
    """Has an active subscription, unless given `subscription=None` or `subscription__state`."""

    class Meta:
        model = Household
        skip_postgeneration_save = True

    name = "The Parks"
    timezone = "America/New_York"
    lat = 40.71
    lon = -74.01
    place_label = "New York City, NY, United States"
    subscription = factory.RelatedFactory(SubscriptionFactory, factory_related_name="household")

    @classmethod
    def _create(cls, model_class, **fields):
        household = model_class(**fields)
        yesterday = household.get_local_date(get_current_time()) - timedelta(days=1)
        household.set_last_closed_date(household.last_closed_date or yesterday)
        household.save()
        return household


class MemberFactory(DjangoModelFactory):
    class Meta:
        model = Member

    household = factory.SubFactory(HouseholdFactory)
    name = "Mira"
    color = "#FF8A65"
    avatar = "🦊"
    role = "child"
    sort = factory.Sequence(int)


class AccountFactory(DjangoModelFactory):
    class Meta:
        model = Account

    email = factory.Sequence(lambda index: f"parent{index}@example.com")
    password = Password(PASSWORD)
    household = factory.SubFactory(HouseholdFactory)
    is_owner = True


class TvDeviceFactory(DjangoModelFactory):
    class Meta:
        model = TvDevice

    household = factory.SubFactory(HouseholdFactory)
    name = "Living room"
    status = "paired"
    token_hash = factory.LazyFunction(generate_token)
    last_seen_at = factory.LazyFunction(get_current_time)


def create_token_client(token):
    client = APIClient()
    client.credentials(HTTP_AUTHORIZATION=f"Bearer {token}")
    client.token = token
    return client


def create_client(caller):
    """Return an API client signed in as `caller`, an Account or a TvDevice."""
    token = generate_token()
    if isinstance(caller, TvDevice):
        token = TV_TOKEN_PREFIX + token
        caller.token_hash = hash_token(token)
        caller.save()
    else:
        AccountToken.objects.create(account=caller, token_hash=hash_token(token))
    return create_token_client(token)
