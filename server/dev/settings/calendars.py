"""Dev settings for calendars. run_google_fake supplies the Google credentials and addresses."""

from config.settings.calendars import *

GOOGLE_CLIENT_ID = ""
# Expo Go and the browser preview have no starnest: scheme.
GOOGLE_RETURN_URL_SCHEMES = ["starnest", "exp", "http"]

CALENDAR_FEED_ALLOW_LOOPBACK = True
