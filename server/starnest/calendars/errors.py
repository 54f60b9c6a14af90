from starnest.core.errors import ApiError


class CalendarSourceError(ApiError):
    """A calendar cannot be read. A failed sync stores `code` on the CalendarLink."""

    status_code = 422


class FeedNotCalendar(CalendarSourceError):
    code = "feed_not_calendar"


class FeedPrivateAddress(CalendarSourceError):
    code = "feed_private_address"


class FeedUnreachable(CalendarSourceError):
    code = "feed_unreachable"


class FeedTooLarge(CalendarSourceError):
    code = "feed_too_large"


class FeedTooComplex(CalendarSourceError):
    code = "feed_too_complex"


class GoogleUnavailable(CalendarSourceError):
    code = "google_unavailable"
    status_code = 503
    default_detail = "Google is not configured or did not answer."


class GoogleGrantRefused(CalendarSourceError):
    code = "google_grant_refused"
    default_detail = "Google refused the refresh token."


class GoogleCalendarMissing(CalendarSourceError):
    code = "google_calendar_missing"
    default_detail = "The calendar does not exist or is no longer shared with the account."


class GoogleConsentInvalid(ApiError):
    code = "google_consent_invalid"
    status_code = 422
    default_detail = "The authorization is unknown, expired, already used or another account's."


class GoogleScopeMissing(ApiError):
    code = "google_scope_missing"
    status_code = 422
    default_detail = "The grant lacks a calendar scope."


class DuplicateCalendar(ApiError):
    code = "duplicate_calendar"
    status_code = 409
    default_detail = "The household already has a feed with this url."
