import json
from datetime import date

import pytest
from django.conf import settings

from starnest.routines.schedule import get_scheduled_task_ids, is_excused
from starnest.routines.selectors import get_task_schedules
from tests.routines.driver import build_task

CASES = json.loads((settings.BASE_DIR.parent / "test" / "scheduleCases.json").read_text())


@pytest.mark.parametrize("case", CASES, ids=lambda case: case["name"])
def test_shared_schedule_case(driver, member, case):
    driver.create_routine(**case["routine"], tasks=[build_task(starts_on=case["starts_on"])])
    for period in case["excused_periods"]:
        driver.excuse(0, **period)
    schedules = get_task_schedules(members=[member])[member.id]

    def is_due(iso_date):
        local_date = date.fromisoformat(iso_date)
        task_ids = get_scheduled_task_ids(schedules, local_date)
        return bool(task_ids) and not is_excused(member.excused_periods.all(), local_date)

    assert list(filter(is_due, case["due_dates"] + case["not_due_dates"])) == case["due_dates"]
