from rest_framework.authentication import TokenAuthentication

from starnest.accounts.models import Account, AccountToken
from starnest.core.crypto import hash_token
from starnest.core.errors import NotAuthenticated


class AccountTokenAuthentication(TokenAuthentication):
    keyword = "Bearer"

    def authenticate_credentials(self, key: str) -> tuple[Account, AccountToken]:
        tokens = AccountToken.objects.select_related("account__household__subscription")
        try:
            token = tokens.get(token_hash=hash_token(key))
        except AccountToken.DoesNotExist:
            raise NotAuthenticated from None
        return token.account, token
