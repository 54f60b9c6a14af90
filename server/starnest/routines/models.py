from django.db import models

from starnest.core.fields import EMOJI_MAX_LENGTH, NOTE_MAX_LENGTH, TITLE_MAX_LENGTH
from starnest.core.models import BaseModel
from starnest.households.models import Household, Member


class Block(models.TextChoices):
    MORNING = "morning"
    AFTERNOON = "afternoon"
    EVENING = "evening"


class Recurrence(models.TextChoices):
    WEEKLY = "weekly"
    BIWEEKLY = "biweekly"
    ONCE = "once"


class Source(models.TextChoices):
    TV = "tv"
    PHONE = "phone"


class LedgerReason(models.TextChoices):
    TASK = "task"
    UNDO = "undo"
    REDEEM = "redeem"
    ADJUST = "adjust"


class Routine(BaseModel):
    member = models.ForeignKey(Member, on_delete=models.CASCADE, related_name="routines")
    title = models.CharField(max_length=TITLE_MAX_LENGTH)
    # A bitmask of weekdays, from Monday = 1 to Sunday = 64.
    days = models.PositiveSmallIntegerField()
    block = models.CharField(max_length=9, choices=Block)
    active = models.BooleanField(default=True)
    recurrence = models.CharField(max_length=8, choices=Recurrence, default=Recurrence.WEEKLY)
    anchor_date = models.DateField(null=True)
    updated_at = models.DateTimeField()

    class Meta:
        ordering = ["created_at", "id"]
        constraints = [
            models.CheckConstraint(
                condition=models.Q(recurrence=Recurrence.WEEKLY)
                | models.Q(anchor_date__isnull=False),
                name="routine_recurrence_has_anchor_date",
            )
        ]


class Task(BaseModel):
    """A task without a routine is soft-deleted: it is never due, but it keeps its history."""

    member = models.ForeignKey(Member, on_delete=models.CASCADE, related_name="tasks")
    routine = models.ForeignKey(Routine, null=True, on_delete=models.SET_NULL, related_name="tasks")
    title = models.CharField(max_length=TITLE_MAX_LENGTH)
    icon = models.CharField(max_length=EMOJI_MAX_LENGTH)
    stars = models.PositiveSmallIntegerField()
    sort = models.PositiveSmallIntegerField()
    starts_on = models.DateField(null=True)

    class Meta:
        ordering = ["sort"]


class Completion(BaseModel):
    task = models.ForeignKey(Task, on_delete=models.CASCADE, related_name="completions")
    member = models.ForeignKey(
        Member, on_delete=models.CASCADE, related_name="completions", db_index=False
    )
    local_date = models.DateField()
    completed_at = models.DateTimeField()
    source = models.CharField(max_length=5, choices=Source)
    stars_awarded = models.PositiveSmallIntegerField()
    undone = models.BooleanField(default=False)
    undone_at = models.DateTimeField(null=True)
    undone_source = models.CharField(max_length=5, choices=Source, null=True)  # noqa: DJ001

    class Meta:
        indexes = [models.Index(fields=["member", "local_date"])]
        constraints = [
            models.UniqueConstraint(
                fields=["task", "member", "local_date"],
                condition=models.Q(undone=False),
                name="completion_unique_while_active",
            )
        ]


class LedgerEntry(BaseModel):
    member = models.ForeignKey(
        Member, on_delete=models.CASCADE, related_name="ledger_entries", db_index=False
    )
    # Orders a member's entries; several can share a created_at.
    sequence = models.PositiveIntegerField()
    delta = models.IntegerField()
    reason = models.CharField(max_length=6, choices=LedgerReason)
    note = models.CharField(max_length=NOTE_MAX_LENGTH, blank=True)

    class Meta:
        verbose_name_plural = "ledger entries"
        constraints = [
            models.UniqueConstraint(fields=["member", "sequence"], name="ledger_unique_sequence")
        ]


class ExcusedPeriod(BaseModel):
    household = models.ForeignKey(
        Household, on_delete=models.CASCADE, related_name="excused_periods"
    )
    members = models.ManyToManyField(Member, related_name="excused_periods")
    first_date = models.DateField()
    last_date = models.DateField()
    repeats_biweekly = models.BooleanField(default=False)
    note = models.CharField(max_length=NOTE_MAX_LENGTH, blank=True)

    class Meta:
        ordering = ["first_date", "created_at"]
        constraints = [
            models.CheckConstraint(
                condition=models.Q(first_date__lte=models.F("last_date")),
                name="excused_period_dates_in_order",
            )
        ]


class DayRecord(models.Model):
    """One member's closed date."""

    member = models.ForeignKey(
        Member, on_delete=models.CASCADE, related_name="day_records", db_index=False
    )
    local_date = models.DateField()

    # The inputs. The ids ignore excused periods, so that withdrawing one restores what was due.
    scheduled_task_ids = models.JSONField(default=list)
    is_in_excused_period = models.BooleanField(default=False)
    # A lapse of the subscription or a time zone change took part of the date away.
    is_interrupted = models.BooleanField(default=False)
    is_broken_streak_dismissed = models.BooleanField(default=False)

    # Derived from the inputs, the completions and the previous record by streaks.evaluate_records.
    tasks_due = models.PositiveSmallIntegerField(default=0)
    tasks_done = models.PositiveSmallIntegerField(default=0)
    complete = models.BooleanField(default=False)
    excused = models.BooleanField(default=False)
    current_streak = models.PositiveIntegerField(default=0)
    best_streak = models.PositiveIntegerField(default=0)
    # The length of the streak that this date ended, or 0.
    broken_streak = models.PositiveIntegerField(default=0)

    class Meta:
        ordering = ["local_date"]
        constraints = [
            models.UniqueConstraint(fields=["member", "local_date"], name="day_record_unique_date")
        ]
