"""Production settings for calendars. Without Google credentials the app does not offer Google."""

from config.settings.environment import env

GOOGLE_CLIENT_ID = env.str("GOOGLE_CLIENT_ID", default="")
GOOGLE_CLIENT_SECRET = env.str("GOOGLE_CLIENT_SECRET", default="")
GOOGLE_AUTH_URL = "https://accounts.google.com/o/oauth2/v2/auth"
GOOGLE_TOKEN_URL = "https://oauth2.googleapis.com/token"
GOOGLE_REVOKE_URL = "https://oauth2.googleapis.com/revoke"
GOOGLE_CALENDAR_API_URL = "https://www.googleapis.com/calendar/v3/"
GOOGLE_TIMEOUT_SECONDS = 15
# Retries, with exponential backoff, of a rate-limited or failed Calendar API request.
GOOGLE_RETRY_COUNT = 2
# The schemes to which the consent callback may redirect with a completion code.
GOOGLE_RETURN_URL_SCHEMES = ["starnest"]

CALENDAR_FEED_ALLOW_LOOPBACK = False
CALENDAR_FEED_DOWNLOAD_TIMEOUT_SECONDS = 20
CALENDAR_FEED_PARSE_TIMEOUT_SECONDS = 30
# How long a request waits for all of a household's calendars. Above the download timeout, so that
# a feed that hangs is reported.
CALENDAR_SYNC_TIMEOUT_SECONDS = 30
