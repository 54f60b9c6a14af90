import hashlib
import secrets

from cryptography.fernet import Fernet, MultiFernet
from django.conf import settings
from django.utils.crypto import get_random_string, salted_hmac

# Leaves out 0, O, 1, I and L, which are easily confused.
CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"


def generate_token() -> str:
    return secrets.token_hex(32)


def hash_token(token: str) -> str:
    """Hash a high-entropy token. It needs no key, so tokens survive every key rotation."""
    return hashlib.sha256(token.encode(errors="surrogatepass")).hexdigest()


def generate_code(length: int) -> str:
    return get_random_string(length, CODE_ALPHABET)


def normalize_code(code: str) -> str:
    """Drop the spaces and hyphens of a typed `code` and convert it to upper case."""
    return "".join(code.replace("-", " ").split()).upper()


def compute_keyed_hash(value: str, *, purpose: str) -> str:
    """Hash a low-entropy `value`, which could be brute-forced from a dump without HASH_KEY."""
    return salted_hmac(purpose, value, secret=settings.HASH_KEY, algorithm="sha256").hexdigest()


def build_cipher() -> MultiFernet:
    """The first of ENCRYPTION_KEYS encrypts; all of them decrypt."""
    return MultiFernet([Fernet(key) for key in settings.ENCRYPTION_KEYS])


def encrypt_text(text: str) -> str:
    return build_cipher().encrypt(text.encode()).decode()


def decrypt_text(ciphertext: str) -> str:
    return build_cipher().decrypt(ciphertext).decode()
