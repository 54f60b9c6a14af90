"""The support admin. Each page lists its fields explicitly, so a new secret column stays hidden."""

from typing import Any

from django.contrib import admin
from django.contrib.admin.forms import AdminAuthenticationForm
from django.contrib.auth.models import Group
from django.core.exceptions import ValidationError
from django.db.models import QuerySet
from django.http import HttpRequest

from starnest.accounts.limits import SIGN_IN_LOCKOUT
from starnest.accounts.models import Account, AccountToken
from starnest.calendars.models import CalendarLink
from starnest.core.errors import LockedOut
from starnest.core.rate_limits import guard_attempt
from starnest.devices.models import TvDevice
from starnest.households.models import Household
from starnest.subscriptions.models import Purchase, Subscription


class LockoutAuthenticationForm(AdminAuthenticationForm):
    def clean(self) -> dict[str, Any]:
        email = self.cleaned_data.get("username", "").lower()
        try:
            with guard_attempt(SIGN_IN_LOCKOUT, email, failure=ValidationError):
                return super().clean()
        except LockedOut:
            raise ValidationError("Too many failed attempts. Try again later.") from None


class ReadOnlyMixin:
    """An edit here would bypass the household lock, so no client would hear of it."""

    def has_add_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return False

    def has_change_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return False

    def has_delete_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return False


class ReadOnlyInline(ReadOnlyMixin, admin.TabularInline):  # type: ignore[type-arg]
    pass


class ParentInline(ReadOnlyInline):
    model = Account
    fields = ["email", "is_owner"]
    show_change_link = True


class SubscriptionInline(ReadOnlyInline):
    model = Subscription
    fields = ["state", "expires_at", "renewal_deadline"]


class PurchaseInline(ReadOnlyInline):
    model = Purchase
    fields = ["store", "payer", "state", "period_ends_at", "will_renew"]


class TvInline(ReadOnlyInline):
    model = TvDevice
    fields = ["name", "status", "last_seen_at"]


class CalendarInline(ReadOnlyInline):
    model = CalendarLink
    fields = ["name", "source", "enabled", "status", "error_code", "last_sync_at"]


@admin.register(Household)
class HouseholdAdmin(ReadOnlyMixin, admin.ModelAdmin):  # type: ignore[type-arg]
    list_display = ["name", "subscription__state", "timezone", "created_at"]
    list_select_related = ["subscription"]
    list_filter = ["subscription__state"]
    search_fields = ["name", "=accounts__email"]
    ordering = ["-created_at"]
    fields = ["id", "name", "timezone", "version", "last_closed_date", "created_at"]
    inlines = [ParentInline, SubscriptionInline, PurchaseInline, TvInline, CalendarInline]


@admin.register(Account)
class AccountAdmin(ReadOnlyMixin, admin.ModelAdmin):  # type: ignore[type-arg]
    list_display = ["email", "household", "is_owner", "created_at"]
    list_select_related = ["household"]
    search_fields = ["email"]
    ordering = ["-created_at"]
    fields = ["id", "email", "email_verified_at", "household", "is_owner", "created_at"]
    actions = ["revoke_tokens"]

    def has_revoke_permission(self, request: HttpRequest) -> bool:
        return request.user.has_perm("accounts.delete_accounttoken")

    @admin.action(description="Sign out of all phones", permissions=["revoke"])
    def revoke_tokens(self, request: HttpRequest, accounts: QuerySet[Account]) -> None:
        token_count, _ = AccountToken.objects.filter(account__in=accounts).delete()
        self.message_user(request, f"Phones signed out: {token_count}.")


admin.site.site_header = admin.site.site_title = "Starnest support"
admin.site.site_url = None
admin.site.login_form = LockoutAuthenticationForm
admin.site.unregister(Group)
