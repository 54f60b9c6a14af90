import secrets
from dataclasses import dataclass, field
from enum import StrEnum
from typing import Any

from dev.fakes.google.samples import SAMPLE_EMAIL, build_sample_calendars

Resource = dict[str, Any]


class Failure(StrEnum):
    """A way in which Google fails, for as long as it is switched on."""

    INVALID_GRANT = "invalid_grant"
    INVALID_CLIENT = "invalid_client"
    TOKEN_BAD_GATEWAY = "token_bad_gateway"
    TOKEN_NOT_JSON = "token_not_json"
    REVOKE_UNAVAILABLE = "revoke_unavailable"
    UNAVAILABLE = "unavailable"
    SECOND_PAGE_UNAVAILABLE = "second_page_unavailable"
    RATE_LIMITED = "rate_limited"
    RATE_LIMITED_ONCE = "rate_limited_once"
    INSUFFICIENT_PERMISSIONS = "insufficient_permissions"
    NOT_JSON = "not_json"


@dataclass
class Consent:
    email: str
    scope: str
    redirect_uri: str
    code_challenge: str
    has_refresh_token: bool


@dataclass
class GoogleState:
    """Tokens embed their account, so those in the dev database stay valid after a restart."""

    # Each calendar is a calendarList entry with an extra `events` list of event resources.
    calendars_by_email: dict[str, list[Resource]] = field(default_factory=dict)
    consents_by_code: dict[str, Consent] = field(default_factory=dict)
    revoked_emails: set[str] = field(default_factory=set)
    failure: Failure | None = None
    page_size: int = 3

    def list_emails(self) -> list[str]:
        return list(dict.fromkeys([SAMPLE_EMAIL, *self.calendars_by_email]))

    def get_calendars(self, email: str, timezone: str = "UTC") -> list[Resource]:
        if email in self.calendars_by_email:
            return self.calendars_by_email[email]
        return build_sample_calendars(timezone)

    def find_token_email(self, token: str) -> str | None:
        email = token.partition(":")[2]
        return email if email in self.list_emails() and email not in self.revoked_emails else None


def generate_google_token(email: str) -> str:
    return f"{secrets.token_hex(8)}:{email}"


google_state = GoogleState()
