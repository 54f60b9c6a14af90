"""Settings of the landing pages and the support admin, shared by production and dev."""

from config.settings.environment import env

# The prefix of deep links into the phone app.
APP_LINK_URL = env.str("APP_LINK_URL", default="starnest://")
APP_STORE_LISTING_URL = env.str("APP_STORE_LISTING_URL", default="")
PLAY_STORE_LISTING_URL = env.str("PLAY_STORE_LISTING_URL", default="")

ADMIN_ENABLED = env.bool("ADMIN_ENABLED", default=False)
# Only the admin uses cookie sessions.
SESSION_COOKIE_AGE = 8 * 60 * 60
