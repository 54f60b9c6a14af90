"""Runs seeded sequences of actions and compares the server with a plain model after each step."""

import random
from collections import Counter
from datetime import date, timedelta
from uuid import uuid4

import pytest

from starnest.households.models import Household
from starnest.routines.models import Completion
from starnest.routines.services.day_close import close_dates
from tests.clock import frozen_clock
from tests.routines.driver import build_task

STEP_COUNT = 80
TIME_ZONES = ["America/New_York", "America/Los_Angeles", "Europe/London", "Pacific/Kiritimati"]
ONE_DAY = timedelta(days=1)
ACTION_WEIGHTS = {
    "complete_date": 7,
    "complete_task": 3,
    "undo": 3,
    "retry": 2,
    "redeem": 2,
    "adjust": 1,
    "edit_routine": 3,
    "replace_routine": 1,
    "excuse": 2,
    "change_time_zone": 1,
    "advance_clock": 7,
}


def is_due(routine, task, day):
    anchor = date.fromisoformat(routine["anchor_date"])
    on_weekday = routine["days"] >> day.weekday() & 1
    week_index = (day - anchor + ONE_DAY * anchor.weekday()).days // 7
    is_scheduled = {
        "weekly": on_weekday,
        "biweekly": on_weekday and week_index >= 0 and week_index % 2 == 0,
        "once": day == anchor,
    }[routine["recurrence"]]
    return routine["active"] and is_scheduled and (task["starts_on"] or "") <= day.isoformat()


class Simulation:
    """Acts through the API, and predicts the outcome without the server's code."""

    def __init__(self, driver, seed):
        self.driver = driver
        self.random = random.Random(seed)
        self.zone = Household.objects.get().zone
        self.open_date = self.get_today()
        self.routines = [driver.create_routine(**self.draw_schedule()) for _ in range(2)]
        self.due_task_ids = {}
        self.excused_dates = set()
        self.active_completions = []
        self.accepted_requests = []
        self.balance = 0

    def get_today(self):
        return frozen_clock.now.astimezone(self.zone).date()

    def draw_date(self, first_offset, last_offset):
        return self.get_today() + ONE_DAY * self.random.randint(first_offset, last_offset)

    def draw_schedule(self):
        return {
            "days": self.random.choice([127, 127, self.random.randint(1, 127)]),
            "recurrence": self.random.choice(["weekly", "weekly", "biweekly", "once"]),
            "anchor_date": self.draw_date(-7, 2),
            "active": self.random.random() < 0.9,
        }

    def get_due_task_ids(self, day):
        if day in self.due_task_ids:
            return self.due_task_ids[day]
        return [t["id"] for r in self.routines for t in r["tasks"] if is_due(r, t, day)]

    def is_done(self, task_id, day):
        keys = [(row["task_id"], row["local_date"]) for row in self.active_completions]
        return (task_id, day.isoformat()) in keys

    def post_completion(self, task_id, day):
        body = self.driver.build_completion({"id": task_id}, local_date=day)
        response = self.driver.tv.post("/tv/completions", body)
        assert response.status_code == (409 if self.is_done(task_id, day) else 201)
        if response.status_code == 201:
            self.active_completions.append(response.json())
            self.accepted_requests.append(("/completions", body, 409))
            self.balance += response.json()["stars_awarded"]

    def complete_date(self):
        day = self.random.choice([self.get_today(), self.draw_date(-3, 0)])
        for task_id in self.get_due_task_ids(day):
            self.post_completion(task_id, day)

    def complete_task(self):
        task = self.random.choice(self.random.choice(self.routines)["tasks"])
        self.post_completion(task["id"], self.draw_date(-2, 0))

    def undo(self):
        if not self.active_completions:
            return
        completion = self.random.choice(self.active_completions[-3:])
        response = self.driver.undo(completion, undone_at=completion["completed_at"])
        # A westward time zone change can put a completion's date in the future.
        is_in_range = completion["local_date"] <= self.get_today().isoformat()
        is_allowed = is_in_range and completion["stars_awarded"] <= self.balance
        assert response.status_code == (200 if is_allowed else 422)
        if is_allowed:
            self.active_completions.remove(completion)
            self.balance -= completion["stars_awarded"]

    def retry(self):
        if self.accepted_requests:
            path, body, expected_status = self.random.choice(self.accepted_requests)
            assert self.driver.phone.post(path, body).status_code == expected_status

    def redeem(self):
        amount = self.random.randint(1, self.balance + 3)
        body = {"id": uuid4(), "member_id": self.driver.member_id, "amount": amount}
        response = self.driver.phone.post("/redeem", body)
        assert response.status_code == (201 if amount <= self.balance else 422)
        if response.status_code == 201:
            self.accepted_requests.append(("/redeem", body, 201))
            self.balance -= amount

    def adjust(self):
        delta = self.random.choice([-20, -3, 4])
        self.driver.adjust(delta)
        self.balance = max(0, self.balance + delta)

    def edit_routine(self):
        routine = self.routines.pop(0)
        stars = self.random.randint(0, 5)
        tasks = [{**self.random.choice(routine["tasks"]), "stars": stars}]
        if self.random.random() < 0.5:
            tasks.append(build_task(starts_on=self.draw_date(0, 1)))
        response = self.driver.edit_routine(routine, tasks=tasks, **self.draw_schedule())
        self.routines.append(response.json())

    def replace_routine(self):
        self.driver.phone.delete(f"/routines/{self.routines.pop()['id']}")
        self.routines.append(self.driver.create_routine(**self.draw_schedule()))

    def excuse(self):
        first_date, day_count = self.draw_date(-4, 2), self.random.randint(1, 2)
        repeats = self.random.random() < 0.4
        last_date = first_date + ONE_DAY * (day_count - 1)
        self.driver.excuse(0, first_date=first_date, last_date=last_date, repeats_biweekly=repeats)
        for cycle in range(20 if repeats else 1):
            offsets = range(14 * cycle, 14 * cycle + day_count)
            self.excused_dates.update(first_date + ONE_DAY * offset for offset in offsets)

    def change_time_zone(self):
        previous_date, previous_time = self.get_today(), frozen_clock.now.astimezone(self.zone)
        self.driver.phone.patch("/household", {"timezone": self.random.choice(TIME_ZONES)})
        self.zone = Household.objects.get().zone
        if frozen_clock.now.astimezone(self.zone).utcoffset() > previous_time.utcoffset():
            dates = {previous_date, self.get_today()}
            self.excused_dates.update(day for day in dates if day >= self.open_date)

    def advance_clock(self):
        frozen_clock.advance(hours=self.random.choice([5, 24, 24, 24, 49]))

    def run_step(self):
        [action] = self.random.choices(list(ACTION_WEIGHTS), list(ACTION_WEIGHTS.values()))
        getattr(self, action)()
        while self.open_date < self.get_today():
            self.due_task_ids[self.open_date] = self.get_due_task_ids(self.open_date)
            self.open_date += ONE_DAY
        return action

    def compute_records(self):
        """Return (date, excused, current streak, best streak) for each closed date."""
        records = []
        current = best = 0
        for day, task_ids in self.due_task_ids.items():
            if task_ids and all(self.is_done(task_id, day) for task_id in task_ids):
                current += 1
            elif task_ids and day not in self.excused_dates:
                current = 0
            best = max(best, current)
            records.append((day, day in self.excused_dates, current, best))
        return records


@pytest.mark.parametrize("seed", range(4))
def test_stars_and_streaks_match_a_plain_model(driver, member, seed):
    simulation = Simulation(driver, seed)
    for index in range(STEP_COUNT):
        step = f"step {index}: {simulation.run_step()}"
        close_dates(household_ids=[member.household_id])
        member.refresh_from_db()

        ledger_total = sum(member.ledger_entries.values_list("delta", flat=True))
        assert member.star_balance == ledger_total == simulation.balance >= 0, step
        payments = Counter(
            Completion.objects.filter(undone=False).values_list("task", "local_date")
        )
        assert set(payments.values()) <= {1}, step
        expected_records = simulation.compute_records()
        fields = ["local_date", "excused", "current_streak", "best_streak"]
        assert list(member.day_records.values_list(*fields)) == expected_records, step
        expected_streaks = expected_records[-1][2:] if expected_records else (0, 0)
        assert (member.current_streak, member.best_streak) == expected_streaks, step
