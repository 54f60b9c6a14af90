from collections.abc import Sequence
from typing import TYPE_CHECKING, Any, cast

from rest_framework.views import APIView

from starnest.core.permissions import IsParent

if TYPE_CHECKING:
    from starnest.accounts.models import Account


class PublicView(APIView):
    """Needs no token, and ignores one that is sent."""

    authentication_classes = ()
    permission_classes = ()


class AccountView(APIView):
    """For a signed-in parent, with or without a household."""

    permission_classes: Sequence[Any] = (IsParent,)

    @property
    def account(self) -> "Account":
        return cast("Account", self.request.user)
