"""Backdated completions and redemptions. The real day close turns them into streaks."""

import random
from datetime import date, datetime, timedelta

from starnest.core.clock import get_current_time
from starnest.households.models import Household, Member
from starnest.routines.limits import HISTORY_LENGTH
from starnest.routines.models import Block, Completion, LedgerEntry, LedgerReason, Source
from starnest.routines.schedule import get_scheduled_task_ids, is_excused
from starnest.routines.selectors import get_task_schedules
from starnest.routines.services.day_close import close_dates

START_TIME_BY_BLOCK: dict[str, timedelta] = {
    Block.MORNING: timedelta(hours=7),
    Block.AFTERNOON: timedelta(hours=16),
    Block.EVENING: timedelta(hours=19),
}
TASK_INTERVAL = timedelta(minutes=7)
REDEMPTION_TIME = timedelta(hours=20, minutes=30)
# Children spend stars once they are this close to their goal, so no goal starts out reached.
SPENDING_THRESHOLD = 0.7


def seed_history(household: Household, missed_day_offsets: dict[Member, set[int]]) -> None:
    today = household.get_local_date(get_current_time())
    household.set_last_closed_date(today - HISTORY_LENGTH - timedelta(days=1))
    household.save(update_fields=["last_closed_date", "next_close_at"])
    for member, offsets in missed_day_offsets.items():
        MemberHistory(household, member).seed(today, offsets)
    close_dates(household_ids=[household.id])


class MemberHistory:
    def __init__(self, household: Household, member: Member) -> None:
        self.household = household
        self.member = member
        self.tasks = member.tasks.in_bulk()
        self.schedules = get_task_schedules(members=[member])[member.id]
        self.excused_periods = list(member.excused_periods.all())
        self.rewards = list(household.rewards.all())
        self.random = random.Random(member.name)
        self.completions: list[Completion] = []
        self.entries: list[LedgerEntry] = []

    def seed(self, today: date, missed_day_offsets: set[int]) -> None:
        for offset in range(HISTORY_LENGTH.days, 0, -1):
            local_date = today - timedelta(days=offset)
            if not is_excused(self.excused_periods, local_date):
                completions = self.build_completions(local_date)
                self.add_completions(
                    completions[:-2] if offset in missed_day_offsets else completions
                )
                self.spend_stars(local_date)
        # Today is under way: of the tasks whose time has come, the last two are still open.
        now = get_current_time()
        self.add_completions(
            [row for row in self.build_completions(today) if row.completed_at < now][:-2]
        )

        Completion.objects.bulk_create(self.completions)
        LedgerEntry.objects.bulk_create(self.entries)
        self.member.save(update_fields=["star_balance"])

    def build_completions(self, local_date: date) -> list[Completion]:
        blocks = {schedule.task_id: schedule.block for schedule in self.schedules}
        completions = []
        for task_id in get_scheduled_task_ids(self.schedules, local_date):
            task, block = self.tasks[task_id], blocks[task_id]
            jitter = timedelta(minutes=self.random.randrange(6))
            time_of_day = START_TIME_BY_BLOCK[block] + TASK_INTERVAL * task.sort + jitter
            completions.append(
                Completion(
                    task=task,
                    member=self.member,
                    local_date=local_date,
                    completed_at=self.household.get_date_start(local_date) + time_of_day,
                    source=Source.PHONE if block == Block.EVENING else Source.TV,
                    stars_awarded=task.stars,
                )
            )
        return completions

    def add_completions(self, completions: list[Completion]) -> None:
        self.completions.extend(completions)
        for row in completions:
            self.add_entry(row.stars_awarded, LedgerReason.TASK, row.task.title, row.completed_at)

    def spend_stars(self, local_date: date) -> None:
        balance = self.member.star_balance
        if balance >= self.member.goal.reward.cost * SPENDING_THRESHOLD:
            reward = self.random.choice([row for row in self.rewards if row.cost <= balance])
            redeemed_at = self.household.get_date_start(local_date) + REDEMPTION_TIME
            self.add_entry(-reward.cost, LedgerReason.REDEEM, reward.title, redeemed_at)

    def add_entry(self, delta: int, reason: LedgerReason, note: str, created_at: datetime) -> None:
        self.member.star_balance += delta
        self.entries.append(
            LedgerEntry(
                member=self.member,
                sequence=len(self.entries) + 1,
                delta=delta,
                reason=reason,
                note=note,
                created_at=created_at,
            )
        )
