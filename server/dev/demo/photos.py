from dev.demo.landscapes import draw_demo_pictures
from starnest.households.models import Household, Member
from starnest.photos.services import create_photo
from starnest.weather.services import refresh_weather


def seed_photos(household: Household, members: list[Member]) -> None:
    """Add the demo household's photos and its first weather report."""
    for content in draw_demo_pictures():
        create_photo(household=household, uploaded_by=None, content=content)
    refresh_weather(household_ids=[household.id])
