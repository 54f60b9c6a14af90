from django.contrib.auth import authenticate
from django.contrib.auth.hashers import make_password
from django.db import transaction

from starnest.accounts.errors import EmailTaken, InvalidCredentials, WrongCurrentPassword
from starnest.accounts.limits import CURRENT_PASSWORD_LOCKOUT, SIGN_IN_LOCKOUT
from starnest.accounts.models import Account, AccountToken
from starnest.accounts.services.tokens import create_token, revoke_other_tokens
from starnest.core.clock import get_current_time
from starnest.core.errors import NotAuthenticated
from starnest.core.rate_limits import guard_attempt


def create_account(*, email: str, password: str) -> Account:
    account, is_created = Account.objects.get_or_create(
        email=email.lower(), defaults={"password": make_password(password)}
    )
    if not is_created:
        raise EmailTaken
    return account


def sign_in_with_password(*, email: str, password: str) -> tuple[Account, str]:
    """Return the account and a new token."""
    with guard_attempt(SIGN_IN_LOCKOUT, email, failure=InvalidCredentials):
        account = authenticate(email=email, password=password)
        if account is None:
            raise InvalidCredentials
    with transaction.atomic():
        if not _lock_if_password_unchanged(account):
            raise InvalidCredentials
        return account, create_token(account=account)


def change_password(*, token: AccountToken, new_password: str, current_password: str) -> None:
    """Set the password of the account behind `token` and sign out its other phones."""
    account = token.account
    if _requires_current_password(token):
        with guard_attempt(CURRENT_PASSWORD_LOCKOUT, account.id, failure=WrongCurrentPassword):
            if not account.check_password(current_password):
                raise WrongCurrentPassword
    password_hash = make_password(new_password)
    with transaction.atomic():
        if not _lock_if_password_unchanged(account):
            raise NotAuthenticated
        account.password = password_hash
        account.save(update_fields=["password"])
        revoke_other_tokens(token=token)
        account.tokens.update(password_reset_expires_at=None)


def _requires_current_password(token: AccountToken) -> bool:
    expires_at = token.password_reset_expires_at
    can_reset = expires_at is not None and get_current_time() < expires_at
    return token.account.has_usable_password() and not can_reset


def _lock_if_password_unchanged(account: Account) -> bool:
    """Hashing is slow, and the password can be revoked while a request is checking it."""
    accounts = Account.objects.select_for_update(no_key=True)
    return accounts.filter(id=account.id, password=account.password).exists()
