from django.apps import AppConfig


class RoutinesConfig(AppConfig):
    name = "starnest.routines"

    def ready(self) -> None:
        from starnest.households.signals import household_locked
        from starnest.routines.services.day_close import handle_household_locked

        household_locked.connect(handle_household_locked)
