from dev.demo.landscapes import draw_landscape
from starnest.households.models import Household, Member
from starnest.photos.services import create_photo
from starnest.weather.services import refresh_weather

PHOTO_COUNT = 12
LANDSCAPE_SIZE = (1920, 1080)
PORTRAIT_SIZE = (1080, 1440)
PORTRAIT_INDEXES = {3, 6, 8, 11}


def seed_photos(household: Household, members: list[Member]) -> None:
    """Add the demo household's photos and its first weather report."""
    for index in range(PHOTO_COUNT):
        size = PORTRAIT_SIZE if index in PORTRAIT_INDEXES else LANDSCAPE_SIZE
        create_photo(
            household=household, uploaded_by=None, content=draw_landscape(size=size, seed=index)
        )
    refresh_weather(household_ids=[household.id])
