"""The subscription and the stores that sell it. A store without credentials is not served."""

from config.settings.environment import env

TERMS_URL = env.str("TERMS_URL")
PRIVACY_URL = env.str("PRIVACY_URL")
SUBSCRIPTION_PRODUCT_ID = env.str("SUBSCRIPTION_PRODUCT_ID", default="starnest_family")

PURCHASE_VERIFIERS = {
    "apple": "starnest.subscriptions.stores.app_store.AppStoreVerifier",
    "google": "starnest.subscriptions.stores.google_play.GooglePlayVerifier",
}

APPLE_PRIVATE_KEY_PATH = env.str("APPLE_PRIVATE_KEY_PATH", default="")
if APPLE_PRIVATE_KEY_PATH:
    APPLE_KEY_ID = env.str("APPLE_KEY_ID")
    APPLE_ISSUER_ID = env.str("APPLE_ISSUER_ID")
    APPLE_BUNDLE_ID = env.str("APPLE_BUNDLE_ID")
    APPLE_APP_ID = env.int("APPLE_APP_ID")
    APPLE_ROOT_CERTIFICATE_PATHS = env.list("APPLE_ROOT_CERTIFICATE_PATHS")

GOOGLE_PLAY_SERVICE_ACCOUNT_PATH = env.str("GOOGLE_PLAY_SERVICE_ACCOUNT_PATH", default="")
GOOGLE_PLAY_PACKAGE_NAME = (
    env.str("GOOGLE_PLAY_PACKAGE_NAME") if GOOGLE_PLAY_SERVICE_ACCOUNT_PATH else ""
)
