"""Dev settings for calendars. run_google_fake supplies the Google credentials and addresses."""

from config.settings.calendars import *

# Blank, so that nothing reaches Google while the fake is not running.
GOOGLE_CLIENT_ID = ""
GOOGLE_AUTH_URL = GOOGLE_TOKEN_URL = GOOGLE_REVOKE_URL = GOOGLE_CALENDAR_API_URL = ""
# Expo Go and the browser preview have no starnest: scheme.
GOOGLE_RETURN_URL_SCHEMES = ["starnest", "exp", "http"]

CALENDAR_FEED_ALLOW_LOOPBACK = True
