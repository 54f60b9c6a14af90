from dataclasses import dataclass
from datetime import datetime

from django.contrib.auth.hashers import make_password
from django.db import transaction
from django.db.models import QuerySet

from starnest.accounts import limits
from starnest.accounts.errors import InvalidSignInCode
from starnest.accounts.models import Account, MagicLink, MagicLinkPurpose
from starnest.accounts.services.tokens import create_token
from starnest.core.clock import get_current_time
from starnest.core.crypto import (
    compute_keyed_hash,
    generate_code,
    generate_token,
    hash_token,
    normalize_code,
)
from starnest.core.rate_limits import guard_attempt


@dataclass(frozen=True)
class MagicLinkSession:
    token: str
    account: Account
    purpose: str
    is_password_revoked: bool


def create_magic_link(*, email: str, purpose: str) -> tuple[str, str]:
    """Return the token and the code of a new link. Only their hashes are stored."""
    link_token = generate_token()
    code = generate_code(limits.SIGN_IN_CODE_LENGTH)
    MagicLink.objects.create(
        email=email,
        purpose=purpose,
        token_hash=hash_token(link_token),
        code_hash=_hash_code(code),
        expires_at=get_current_time() + limits.MAGIC_LINK_LIFETIME,
    )
    return link_token, code


def sign_in_with_link(*, link_token: str) -> MagicLinkSession:
    return _consume_link(MagicLink.objects.filter(token_hash=hash_token(link_token)))


def sign_in_with_code(*, email: str, code: str) -> MagicLinkSession:
    with guard_attempt(limits.SIGN_IN_CODE_LOCKOUT, email, failure=InvalidSignInCode):
        return _consume_link(MagicLink.objects.filter(email=email, code_hash=_hash_code(code)))


def complete_review(*, account: Account) -> None:
    Account.objects.filter(id=account.id).update(needs_review=False)


def _hash_code(code: str) -> str:
    return compute_keyed_hash(normalize_code(code), purpose="sign_in_code")


@transaction.atomic
def _consume_link(matching_links: QuerySet[MagicLink]) -> MagicLinkSession:
    now = get_current_time()
    link = matching_links.filter(expires_at__gt=now).first()
    if link is None:
        raise InvalidSignInCode
    account, _ = Account.objects.select_for_update(no_key=True).get_or_create(
        email=link.email, defaults={"password": make_password(None), "email_verified_at": now}
    )
    # The account's lock serializes parallel requests, so only the first one deletes the row.
    deleted_count, _ = link.delete()
    if deleted_count == 0:
        raise InvalidSignInCode
    MagicLink.objects.filter(email=account.email).delete()

    is_first_link = account.email_verified_at is None
    if is_first_link:
        _claim_account(account, now)
    is_reset = link.purpose == MagicLinkPurpose.RESET_PASSWORD
    token = create_token(
        account=account,
        password_reset_expires_at=now + limits.PASSWORD_RESET_LIFETIME if is_reset else None,
    )
    return MagicLinkSession(token, account, link.purpose, is_password_revoked=is_first_link)


def _claim_account(account: Account, now: datetime) -> None:
    """Revoke every credential that predates proof of the address: anyone could have signed up."""
    account.tokens.all().delete()
    account.invitations.all().delete()
    account.set_unusable_password()
    account.email_verified_at = now
    account.needs_review = account.household_id is not None
    account.save(update_fields=["password", "email_verified_at", "needs_review"])
