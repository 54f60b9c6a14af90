from django.contrib.auth.hashers import make_password

from starnest.accounts.errors import EmailTaken
from starnest.accounts.models import Account, AccountToken
from starnest.core.crypto import generate_token, hash_token


def create_account(*, email: str, password: str) -> Account:
    account, is_created = Account.objects.get_or_create(
        email=email.lower(), defaults={"password": make_password(password)}
    )
    if not is_created:
        raise EmailTaken
    return account


def create_token(*, account: Account) -> str:
    token = generate_token()
    AccountToken.objects.create(account=account, token_hash=hash_token(token))
    return token
