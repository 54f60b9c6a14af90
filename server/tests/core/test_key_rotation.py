from io import StringIO

from cryptography.fernet import Fernet
from django.core.management import call_command

from starnest.core.crypto import decrypt_text


def test_a_rotated_secret_no_longer_needs_the_old_key(populated, settings):
    new_key = Fernet.generate_key()
    settings.ENCRYPTION_KEYS = [new_key, *settings.ENCRYPTION_KEYS]

    call_command("rotate_encryption_key", stdout=StringIO())

    settings.ENCRYPTION_KEYS = [new_key]
    google_account = populated.household.google_accounts.get()
    assert decrypt_text(google_account.refresh_token_encrypted) == "refresh"
