from dev.fakes.google.server import run_google_fake

__all__ = ["run_google_fake"]
