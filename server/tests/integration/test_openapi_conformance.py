"""Schemathesis: no generated request gets a 500 or an answer outside the OpenAPI document."""

import json
import os

import pytest
import schemathesis
from django.core.signals import request_finished, request_started
from django.core.wsgi import get_wsgi_application
from django.db import close_old_connections, connection, transaction
from hypothesis import HealthCheck, Phase, given, seed, settings
from hypothesis import strategies as st
from rest_framework.renderers import JSONRenderer
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from bench.operations import ExampleRequest, get_openapi_document, list_operations

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLES", "10"))
SEED = int(os.environ.get("FUZZ_SEED", "1"))
# The document lists no 500, so status_code_conformance refuses one.
CHECKS = [status_code_conformance, content_type_conformance, response_schema_conformance]


@pytest.fixture(scope="module")
def api_schema():
    # As in Django's test client: closing the connection would end the test's transaction.
    for signal in (request_started, request_finished):
        signal.disconnect(close_old_connections)
    schema = schemathesis.openapi.from_dict(get_openapi_document())
    schema.app = get_wsgi_application()
    yield schema
    for signal in (request_started, request_finished):
        signal.connect(close_old_connections)


def use_stored_rows(case, example, *, kept_field):
    """Make all of `case` valid but one generated field, so that it gets past validation."""
    path_segments = example["path"].split("?")[0].split("/")
    for template, value in zip(case.path.split("/"), path_segments, strict=True):
        if template.startswith("{"):
            case.path_parameters[template.strip("{}")] = value
    if example["format"] == "json" and isinstance(case.body, dict) and case.body:
        name = sorted(case.body)[kept_field % len(case.body)]
        valid_body = json.loads(JSONRenderer().render(example["data"]))
        case.body = {**valid_body, name: case.body[name]}


# The export streams for ASGI, and this test calls it through WSGI.
@pytest.mark.filterwarnings("ignore:StreamingHttpResponse must consume")
@pytest.mark.parametrize("operation", list_operations(), ids=str)
def test_generated_requests_get_documented_answers(operation, api_schema, populated, closed_url):
    api_operation = api_schema[operation.path][operation.method]
    example = ExampleRequest(
        operation, populated.examples.values, populated.examples.choose_id
    ).build()
    headers = {"Authorization": f"Bearer {populated.get_client(operation).token}"}
    cases = st.one_of(
        api_operation.as_strategy(generation_mode=mode) for mode in schemathesis.GenerationMode
    )

    @seed(SEED)
    @settings(
        max_examples=EXAMPLE_COUNT,
        deadline=None,
        database=None,
        phases=[Phase.generate, Phase.shrink],
        suppress_health_check=list(HealthCheck),
    )
    @given(case=cases, kept_field=st.none() | st.integers(0, 20))
    def check_case(case, kept_field):
        if kept_field is not None:
            use_stored_rows(case, example, kept_field=kept_field)
        if isinstance(case.body, dict) and "url" in case.body:
            # The server fetches this address, so a generated one must never be sent.
            case.body["url"] = closed_url
        with transaction.atomic():
            response = case.call(headers=headers)
            connection.check_constraints()
            transaction.set_rollback(True)
        case.validate_response(response, checks=CHECKS)

    check_case()
