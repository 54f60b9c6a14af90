import json
from http import HTTPStatus

from cryptography.hazmat.primitives import serialization

from dev.loopback import serve_on_loopback


def serialize_private_key(key):
    return key.private_bytes(
        serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    )


def serve_json(handle_request):
    """Return a context that serves `handle_request(environ) -> (status, body)` at its URL."""

    def application(environ, start_response):
        environ["wsgi.input"].read(int(environ.get("CONTENT_LENGTH") or 0))
        status, body = handle_request(environ)
        start_response(
            f"{status} {HTTPStatus(status).phrase}", [("Content-Type", "application/json")]
        )
        return [json.dumps(body).encode()]

    return serve_on_loopback(application)
