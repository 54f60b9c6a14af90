import json

import pytest
from cryptography.hazmat.primitives.asymmetric import rsa

from tests.factories import HouseholdFactory
from tests.subscriptions.fake_app_store import FakeAppStore
from tests.subscriptions.fake_google_play import FakeGooglePlay
from tests.subscriptions.loopback import serialize_private_key, serve_json


@pytest.fixture
def household(db):
    return HouseholdFactory(subscription=None)


@pytest.fixture
def app_store(settings, tmp_path):
    store = FakeAppStore()
    key_path, root_path = tmp_path / "key.p8", tmp_path / "root.cer"
    key_path.write_bytes(serialize_private_key(store.api_key))
    root_path.write_bytes(store.chain.root.der)
    settings.APPLE_PRIVATE_KEY_PATH = key_path
    settings.APPLE_ROOT_CERTIFICATE_PATHS = [root_path]
    settings.PURCHASE_VERIFIERS = {
        "apple": "tests.subscriptions.fake_app_store.LoopbackAppStoreVerifier"
    }
    with serve_json(store.handle_request) as settings.FAKE_APP_STORE_URL:
        yield store


@pytest.fixture(scope="session")
def service_account_key():
    return serialize_private_key(rsa.generate_private_key(65537, key_size=2048)).decode()


@pytest.fixture
def google_play(settings, tmp_path, service_account_key):
    store = FakeGooglePlay()
    settings.GOOGLE_PLAY_SERVICE_ACCOUNT_PATH = tmp_path / "service-account.json"
    settings.PURCHASE_VERIFIERS = {
        "google": "tests.subscriptions.fake_google_play.LoopbackGooglePlayVerifier"
    }
    with serve_json(store.handle_request) as settings.FAKE_GOOGLE_PLAY_URL:
        service_account = {
            "client_email": "server@example.com",
            "private_key": service_account_key,
            "token_uri": f"{settings.FAKE_GOOGLE_PLAY_URL}/token",
        }
        settings.GOOGLE_PLAY_SERVICE_ACCOUNT_PATH.write_text(json.dumps(service_account))
        yield store
