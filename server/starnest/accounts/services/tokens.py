from datetime import datetime

from starnest.accounts.models import Account, AccountToken
from starnest.core.crypto import generate_token, hash_token


def create_token(*, account: Account, password_reset_expires_at: datetime | None = None) -> str:
    token = generate_token()
    account.tokens.create(
        token_hash=hash_token(token), password_reset_expires_at=password_reset_expires_at
    )
    return token


def revoke_other_tokens(*, token: AccountToken) -> None:
    AccountToken.objects.filter(account_id=token.account_id).exclude(id=token.id).delete()
