from unittest.mock import patch

import pytest
from django.db import OperationalError

from starnest.core.error_handlers import flatten_field_errors


def post_raw(client, body, content_type="application/json"):
    return client.generic("POST", "/members", body, content_type=content_type)


@pytest.mark.parametrize(
    "body",
    [b"{", b"\xff\xfe", b'{"name": NaN}', b"[" * 100_000, b"1" * 5000],
    ids=["truncated", "not_utf8", "nan", "deeply_nested", "huge_integer"],
)
def test_unparsable_json_is_a_400(owner_client, body):
    response = post_raw(owner_client, body)

    assert (response.status_code, response.json()["code"]) == (400, "malformed_body")


def test_another_content_type_is_a_400(owner_client):
    response = post_raw(owner_client, b"name=Mira", "application/x-www-form-urlencoded")

    assert (response.status_code, response.json()["code"]) == (400, "malformed_body")


@pytest.mark.parametrize("body", [b"null", b"[]", b'"Mira"', b"7"])
def test_json_that_is_not_an_object_is_a_422(owner_client, body):
    response = post_raw(owner_client, body)

    assert (response.status_code, response.json()["code"]) == (422, "validation_failed")


def test_a_message_that_quotes_a_lone_surrogate_is_still_rendered(owner_client):
    response = post_raw(owner_client, rb'{"role": "\ud800"}')

    assert response.json()["fields"]["role"] == ['"\\ud800" is not a valid choice.']


def test_an_unknown_path_gets_the_error_shape(anonymous_client):
    response = anonymous_client.get("/members/not-a-uuid")

    assert (response.status_code, response.json()["code"]) == (404, "not_found")


def test_an_unsupported_method_gets_the_error_shape(owner_client):
    response = owner_client.delete("/members")

    assert (response.status_code, response.json()["code"]) == (405, "method_not_allowed")


def test_the_answer_is_json_whatever_the_client_accepts(anonymous_client):
    response = anonymous_client.get("/members", HTTP_ACCEPT="image/jpeg")

    assert response.json()["code"] == "not_authenticated"


def test_a_database_outage_is_a_503(anonymous_client):
    with patch("starnest.core.views.connection.cursor", side_effect=OperationalError):
        response = anonymous_client.get("/health")

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


def test_a_defect_gets_the_error_shape_without_its_message(anonymous_client):
    anonymous_client.raise_request_exception = False
    with patch("starnest.core.views.check_redis", side_effect=RuntimeError("secret")):
        response = anonymous_client.get("/health")

    assert response.json() == {"code": "internal_error", "detail": "The request failed."}


def test_errors_of_nested_lists_get_dotted_names():
    detail = {"tasks": [{}, {"title": ["Fill this in."]}]}

    assert list(flatten_field_errors(detail)) == [("tasks.1.title", "Fill this in.")]
