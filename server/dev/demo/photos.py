from starnest.households.models import Household, Member


def seed_photos(household: Household, members: list[Member]) -> None:
    """Add the demo household's photos."""
