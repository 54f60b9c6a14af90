from celery import shared_task

from starnest.core.clock import get_current_time
from starnest.households.models import Household
from starnest.routines.services.day_close import close_dates

BATCH_SIZE = 100


@shared_task
def close_ended_dates() -> None:
    due_households = Household.objects.filter(next_close_at__lte=get_current_time())
    household_ids = list(due_households.order_by("next_close_at").values_list("id", flat=True))
    for start in range(0, len(household_ids), BATCH_SIZE):
        # A skipped household is being closed by the request that holds its lock.
        close_dates(household_ids=household_ids[start : start + BATCH_SIZE], skip_locked=True)
