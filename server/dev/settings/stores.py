TERMS_URL = "https://example.com/terms"
PRIVACY_URL = "https://example.com/privacy"
SUBSCRIPTION_PRODUCT_ID = "starnest_family"
PURCHASE_VERIFIERS = dict.fromkeys(["apple", "google"], "dev.fakes.store.FakePurchaseVerifier")

APPLE_PRIVATE_KEY_PATH = ""
APPLE_KEY_ID = ""
APPLE_ISSUER_ID = ""
APPLE_BUNDLE_ID = "com.example.starnest"
APPLE_APP_ID = 0
APPLE_ROOT_CERTIFICATE_PATHS: list[str] = []

GOOGLE_PLAY_SERVICE_ACCOUNT_PATH = ""
GOOGLE_PLAY_PACKAGE_NAME = "com.example.starnest"
