from dataclasses import replace

from bench.examples import prepare_examples
from bench.households import build_household, save_households
from bench.sizes import USUAL
from starnest.core.clock import get_current_time
from tests.factories import AccountFactory, TvDeviceFactory, create_client

SMALL = replace(
    USUAL,
    member_count=1,
    routine_count=1,
    task_count=2,
    event_count=2,
    photo_count=1,
    history_days=2,
)


class PopulatedHousehold:
    """A household with a row of every resource, its clients, and example values for requests."""

    def __init__(self, feed_url, size=SMALL):
        rows = list(build_household(size, get_current_time(), is_close_due=False))
        save_households(rows)
        self.household = rows[0]
        self.owner_client = create_client(AccountFactory(household=self.household))
        AccountFactory(household=self.household, is_owner=False)
        self.tv_client = create_client(TvDeviceFactory(household=self.household))
        self.examples = prepare_examples(self.household, feed_url=feed_url)

    def get_client(self, operation):
        return self.tv_client if operation.is_for_tv else self.owner_client
