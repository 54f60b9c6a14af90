from django.conf import settings
from django.db import models
from django.db.models import F, Q

from starnest.calendars.occurrences import MAX_IMPORTED_TITLE_LENGTH
from starnest.core.fields import TITLE_MAX_LENGTH
from starnest.core.models import BaseModel, CiphertextField
from starnest.households.models import Household, Member

MAX_CALENDARS = 30
MAX_LOCAL_EVENTS = 5000
# A daily or weekly series adds up to 16 rows to every full snapshot.
MAX_FREQUENT_SERIES = 200
SPAN_FIELDS = ("all_day", "start", "end", "start_date", "end_date")


class Source(models.TextChoices):
    LOCAL = "local"
    GOOGLE = "google"
    FEED = "feed"


class LinkStatus(models.TextChoices):
    OK = "ok"
    AUTH_ERROR = "auth_error"
    ERROR = "error"


class Repeat(models.TextChoices):
    NEVER = "never"
    DAILY = "daily"
    WEEKLY = "weekly"
    MONTHLY = "monthly"
    YEARLY = "yearly"


class GoogleAuthorization(BaseModel):
    """One consent in progress. The callback replaces `state_hash` by `completion_code_hash`."""

    account = models.ForeignKey(settings.AUTH_USER_MODEL, models.CASCADE, related_name="+")
    state_hash = models.CharField(max_length=64, blank=True, db_index=True)
    completion_code_hash = models.CharField(max_length=64, blank=True, db_index=True)
    code_verifier_encrypted = CiphertextField()
    code_encrypted = CiphertextField(null=True)
    return_url = models.TextField()
    expires_at = models.DateTimeField(db_index=True)


class GoogleAccount(BaseModel):
    """A household's grant from one Google account."""

    household = models.ForeignKey(Household, models.CASCADE, related_name="google_accounts")
    connected_by = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.SET_NULL, null=True, related_name="+"
    )
    # The id of the primary calendar, which identifies the account without a profile scope.
    email = models.TextField()
    email_hash = models.CharField(max_length=64, db_index=True)
    refresh_token_encrypted = CiphertextField()

    class Meta:
        ordering = ["created_at", "email"]
        constraints = [
            models.UniqueConstraint(
                fields=["household", "email_hash"], name="google_account_unique_per_household"
            )
        ]


class PendingRevocation(BaseModel):
    """A deleted grant that Google has yet to revoke. It outlives its household."""

    email_hash = models.CharField(max_length=64)
    refresh_token_encrypted = CiphertextField()
    next_attempt_at = models.DateTimeField()


class CalendarLink(BaseModel):
    """A Google calendar or a feed. Every calendar of a Google account has one, picked or not."""

    household = models.ForeignKey(Household, models.CASCADE, related_name="calendar_links")
    source = models.CharField(max_length=6, choices=Source)
    google_account = models.ForeignKey(
        GoogleAccount, models.CASCADE, null=True, related_name="links"
    )
    google_calendar_id = models.TextField(blank=True)
    feed_url_encrypted = CiphertextField(null=True)
    feed_url_hash = models.CharField(max_length=64, blank=True)

    name = models.CharField(max_length=TITLE_MAX_LENGTH)
    color = models.CharField(max_length=7)
    member = models.ForeignKey(Member, models.SET_NULL, null=True, related_name="+")
    enabled = models.BooleanField(default=False)
    hides_private_titles = models.BooleanField(default=True)

    status = models.CharField(max_length=10, choices=LinkStatus, default=LinkStatus.OK)
    error_code = models.CharField(max_length=40, blank=True)
    last_sync_at = models.DateTimeField(null=True)
    next_sync_at = models.DateTimeField(null=True, db_index=True)

    class Meta:
        ordering = ["created_at", "name"]
        constraints = [
            models.CheckConstraint(
                condition=Q(source=Source.GOOGLE, google_account__isnull=False)
                | Q(source=Source.FEED, feed_url_encrypted__isnull=False),
                name="calendar_link_has_source",
            ),
            models.UniqueConstraint(
                fields=["household", "feed_url_hash"],
                condition=Q(source=Source.FEED),
                name="calendar_link_unique_feed",
            ),
        ]


class EventSpan(models.Model):
    """An all-day event has dates, and a timed event has instants. Both ends are exclusive."""

    all_day = models.BooleanField(default=False)
    start = models.DateTimeField(null=True)
    end = models.DateTimeField(null=True)
    start_date = models.DateField(null=True)
    end_date = models.DateField(null=True)

    class Meta:
        abstract = True
        constraints = [
            models.CheckConstraint(
                condition=Q(
                    all_day=True,
                    start_date__isnull=False,
                    end_date__isnull=False,
                    end_date__gt=F("start_date"),
                )
                | Q(all_day=False, start__isnull=False, end__isnull=False, end__gte=F("start")),
                name="%(class)s_span_is_valid",
            )
        ]


class Event(BaseModel, EventSpan):
    """An event that a parent created. When it repeats, the span is that of the series' start."""

    household = models.ForeignKey(Household, models.CASCADE, related_name="events")
    title = models.CharField(max_length=TITLE_MAX_LENGTH)
    member = models.ForeignKey(Member, models.SET_NULL, null=True, related_name="+")

    # The zone whose wall-clock time the repeats keep.
    timezone = models.CharField(max_length=64)
    repeat = models.CharField(max_length=7, choices=Repeat, default=Repeat.NEVER)
    # A bitmask of a weekly repeat's days, Monday = 1 to Sunday = 64.
    repeat_days = models.PositiveSmallIntegerField(default=0)
    repeat_until = models.DateField(null=True)
    # ISO dates of the occurrences that were deleted or edited separately.
    excluded_dates = models.JSONField(default=list)
    # For an occurrence that was edited separately, the series that it is deleted with.
    series = models.ForeignKey("self", models.CASCADE, null=True, related_name="+")

    class Meta(EventSpan.Meta):
        ordering = ["created_at"]


class ImportedEvent(BaseModel, EventSpan):
    """One occurrence from a CalendarLink, stored until the link's next change."""

    household = models.ForeignKey(Household, models.CASCADE, related_name="+")
    calendar_link = models.ForeignKey(CalendarLink, models.CASCADE, related_name="events")
    # The iCalendar UID, which the copies of an invitation share across calendars.
    external_id = models.TextField(blank=True)
    title = models.CharField(max_length=MAX_IMPORTED_TITLE_LENGTH)
    is_private = models.BooleanField(default=False)

    class Meta(EventSpan.Meta):
        pass
