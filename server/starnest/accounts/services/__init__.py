from starnest.accounts.services.passwords import create_account
from starnest.accounts.services.tokens import create_token

__all__ = ["create_account", "create_token"]
