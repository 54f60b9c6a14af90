from typing import Any

from rest_framework.request import Request

from starnest.core.clock import get_current_time
from starnest.households.base_views import HouseholdView, ParentView, TvView
from starnest.subscriptions.errors import SubscriptionInactive
from starnest.subscriptions.selectors import has_access


class SubscribedView(HouseholdView):
    """For the parents and TVs of a household with access."""

    def initial(self, request: Request, *args: Any, **kwargs: Any) -> None:
        super().initial(request, *args, **kwargs)
        if not has_access(household=self.household, now=get_current_time()):
            raise SubscriptionInactive


class SubscribedParentView(ParentView, SubscribedView):
    """For the parents of a household with access."""


class SubscribedTvView(TvView, SubscribedView):
    """For the TVs of a household with access."""
