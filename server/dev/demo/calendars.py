from starnest.households.models import Household, Member


def seed_calendars(household: Household, members: list[Member]) -> None:
    """Add the demo household's calendars."""
