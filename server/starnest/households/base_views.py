from collections.abc import Sequence
from typing import Any

from django.http import HttpRequest, HttpResponseBase
from django.utils import timezone
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.views import APIView

from starnest.core.base_views import AccountView
from starnest.core.permissions import IsParent, IsTv
from starnest.households.errors import HouseholdRequired
from starnest.households.models import Household


class HouseholdView(APIView):
    """For a household's parents and TVs. Serializers read and write times in its time zone."""

    permission_classes: Sequence[Any] = (IsAuthenticated,)
    household: Household

    def dispatch(self, request: HttpRequest, *args: Any, **kwargs: Any) -> HttpResponseBase:
        try:
            return super().dispatch(request, *args, **kwargs)
        finally:
            timezone.deactivate()

    def initial(self, request: Request, *args: Any, **kwargs: Any) -> None:
        super().initial(request, *args, **kwargs)
        self.household = get_caller_household(request)
        timezone.activate(self.household.zone)


class ParentView(AccountView, HouseholdView):
    """For a household's parents."""

    permission_classes: Sequence[Any] = (IsParent,)


class TvView(HouseholdView):
    """For a household's TVs."""

    permission_classes = (IsTv,)


def get_caller_household(request: Request) -> Household:
    """Return the household of the account or TV that made `request`."""
    household: Household | None = getattr(request.user, "household", None)
    if household is None:
        raise HouseholdRequired
    return household
