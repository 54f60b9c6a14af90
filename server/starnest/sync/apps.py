from importlib import import_module

from django.apps import AppConfig


class SyncConfig(AppConfig):
    name = "starnest.sync"

    def ready(self) -> None:
        import_module("starnest.sync.receivers")
