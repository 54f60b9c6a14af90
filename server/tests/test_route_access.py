"""Walks every route. A new route is private to the household's parents unless it is listed here."""

import re
from uuid import uuid4

from django.db import transaction
from django.urls import URLResolver, get_resolver

from bench.operations import ExampleRequest, list_operations
from tests.populated_household import PopulatedHousehold

PUBLIC_OPERATIONS = {
    "GET /health",
    "POST /auth/signup",
    "POST /auth/login",
    "POST /auth/magic",
    "POST /auth/magic/code",
    "POST /auth/magic/token",
    "POST /invitations/preview",
    "POST /tv/devices",
}
TV_ONLY_OPERATIONS = {
    "GET /tv/device",
    "POST /tv/device/code",
    "POST /tv/completions",
    "POST /tv/completions/{id}/undo",
}
SHARED_OPERATIONS = {
    "GET /sync",
    "GET /photos",
    "GET /photos/{photo_id}/file",
    "GET /photos/{photo_id}/thumbnail",
}
BROWSER_PAGES = {"/links/sign-in", "/links/join", "/calendars/google/callback"}


def list_routes(patterns):
    for pattern in patterns:
        if isinstance(pattern, URLResolver):
            yield from (f"{pattern.pattern}{route}" for route in list_routes(pattern.url_patterns))
        else:
            yield str(pattern.pattern)


def find_admitted_operations(client, refusal_code):
    """Return the operations that do not refuse an empty request by `client` with that code."""
    admitted = set()
    for operation in list_operations():
        with transaction.atomic():
            response = client.generic(
                operation.method, re.sub(r"\{\w+\}", str(uuid4()), operation.path)
            )
            transaction.set_rollback(True)
        if response.status_code < 400 or response.json()["code"] != refusal_code:
            admitted.add(str(operation))
    return admitted


def send_example(operation, caller, choose_id):
    with transaction.atomic():
        response = ExampleRequest(operation, caller.examples.values, choose_id).send(
            caller.get_client(operation)
        )
        transaction.set_rollback(True)
    return response


def list_id_slots(operation, caller):
    slots = []
    ExampleRequest(operation, caller.examples.values, lambda slot: slots.append(slot)).build()
    return slots


def test_the_schema_lists_every_route_but_the_browser_pages():
    routes = {
        "/" + re.sub(r"<\w+:(\w+)>", r"{\1}", route)
        for route in list_routes(get_resolver("config.urls").url_patterns)
    }

    assert routes - {operation.path for operation in list_operations()} == BROWSER_PAGES


def test_only_public_routes_admit_a_request_without_a_token(anonymous_client):
    assert find_admitted_operations(anonymous_client, "not_authenticated") == PUBLIC_OPERATIONS


def test_a_tv_can_only_read_the_snapshot_and_photos_tick_and_undo(tv_client):
    admitted = find_admitted_operations(tv_client, "permission_denied")

    assert admitted == PUBLIC_OPERATIONS | TV_ONLY_OPERATIONS | SHARED_OPERATIONS


def test_a_parent_can_use_every_route_but_those_of_the_tv(owner_client):
    admitted = find_admitted_operations(owner_client, "permission_denied")

    assert {str(operation) for operation in list_operations()} - admitted == TV_ONLY_OPERATIONS


def test_an_id_of_another_household_is_a_404_in_every_position(populated, closed_url):
    outsider = PopulatedHousehold(closed_url)
    unexpected_statuses = {}
    for operation in list_operations():
        for foreign_slot in list_id_slots(operation, outsider):

            def choose_id(slot, foreign_slot=foreign_slot):
                if slot == foreign_slot:
                    return populated.examples.ids[slot.resource]
                return outsider.examples.choose_id(slot)

            status = send_example(operation, outsider, choose_id).status_code
            if status != 404:
                unexpected_statuses[f"{operation} {foreign_slot.location}"] = status

    assert unexpected_statuses == {}


def test_the_same_requests_find_the_rows_of_the_own_household(populated):
    operations = [
        operation for operation in list_operations() if list_id_slots(operation, populated)
    ]

    statuses = {
        str(operation): send_example(operation, populated, populated.examples.choose_id).status_code
        for operation in operations
    }

    assert [name for name, status in statuses.items() if status == 404] == []


def test_no_list_reveals_an_id_of_another_household(populated, outsider_client):
    paths = [
        operation.path
        for operation in list_operations()
        if operation.method == "GET" and "{" not in operation.path
    ]

    responses = [outsider_client.get(path) for path in paths]

    text = "".join(response.text for response in responses if not response.streaming)
    assert [name for name, row_id in populated.examples.ids.items() if str(row_id) in text] == []
