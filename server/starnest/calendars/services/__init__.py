from starnest.calendars.services.grants import delete_google_grants

__all__ = ["delete_google_grants"]
