from starnest.households.models import Household, Member


def seed_routines(household: Household, members: list[Member]) -> None:
    """Add the demo household's routines."""
