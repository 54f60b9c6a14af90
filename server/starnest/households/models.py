from datetime import UTC, date, datetime, time, timedelta
from functools import partial
from zoneinfo import ZoneInfo

from django.db import models

from starnest.core.fields import EMOJI_MAX_LENGTH, NOTE_MAX_LENGTH, TITLE_MAX_LENGTH
from starnest.core.models import BaseModel

MAX_MEMBERS = 20
MEMBER_NAME_MAX_LENGTH = 30


class Units(models.TextChoices):
    METRIC = "metric"
    IMPERIAL = "imperial"


class ClockFormat(models.IntegerChoices):
    TWELVE_HOUR = 12
    TWENTY_FOUR_HOUR = 24


class Role(models.TextChoices):
    CHILD = "child"
    PARENT = "parent"


class Household(BaseModel):
    name = models.CharField(max_length=TITLE_MAX_LENGTH)
    timezone = models.CharField(max_length=64)
    lat = models.FloatField()
    lon = models.FloatField()
    place_label = models.CharField(max_length=NOTE_MAX_LENGTH)
    units = models.CharField(max_length=8, choices=Units, default=Units.METRIC)
    clock_format = models.PositiveSmallIntegerField(
        choices=ClockFormat, default=ClockFormat.TWELVE_HOUR
    )
    idle_minutes = models.PositiveSmallIntegerField(default=5)
    slide_seconds = models.PositiveSmallIntegerField(default=10)
    night_hours_enabled = models.BooleanField(default=False)
    # Callables, because Django's check warns about a fixed default that is within 10 s of now.
    night_starts_at = models.TimeField(default=partial(time, 22))
    night_ends_at = models.TimeField(default=partial(time, 6))
    later_blocks_view_only = models.BooleanField(default=False)
    setup_checklist_dismissed = models.BooleanField(default=False)

    version = models.PositiveBigIntegerField(default=1)
    # The last version whose change a partial snapshot does not carry.
    full_snapshot_version = models.PositiveBigIntegerField(default=1)
    photos_version = models.PositiveBigIntegerField(default=0)

    last_closed_date = models.DateField()
    # When the date after last_closed_date ends. The day-close sweep selects by it.
    next_close_at = models.DateTimeField(db_index=True)
    # The dates that the last eastward time zone change cut short or skipped, inclusive.
    shortened_first_date = models.DateField(null=True)
    shortened_last_date = models.DateField(null=True)

    def __str__(self) -> str:
        return self.name

    @property
    def zone(self) -> ZoneInfo:
        return ZoneInfo(self.timezone)

    def get_local_date(self, instant: datetime) -> date:
        return instant.astimezone(self.zone).date()

    def get_date_start(self, local_date: date) -> datetime:
        return datetime.combine(local_date, time(), self.zone).astimezone(UTC)

    def set_last_closed_date(self, local_date: date) -> None:
        """Set last_closed_date and next_close_at together. The caller saves both."""
        self.last_closed_date = local_date
        self.next_close_at = self.get_date_start(local_date + timedelta(days=2))


class Member(BaseModel):
    household = models.ForeignKey(Household, on_delete=models.CASCADE, related_name="members")
    name = models.CharField(max_length=MEMBER_NAME_MAX_LENGTH)
    color = models.CharField(max_length=7)
    avatar = models.CharField(max_length=EMOJI_MAX_LENGTH)
    role = models.CharField(max_length=6, choices=Role)
    sort = models.IntegerField(default=0)
    star_balance = models.IntegerField(default=0)
    current_streak = models.PositiveIntegerField(default=0)
    best_streak = models.PositiveIntegerField(default=0)

    class Meta:
        ordering = ["sort", "created_at"]
        constraints = [
            models.CheckConstraint(
                condition=models.Q(star_balance__gte=0), name="member_star_balance_not_negative"
            )
        ]

    def __str__(self) -> str:
        return self.name
