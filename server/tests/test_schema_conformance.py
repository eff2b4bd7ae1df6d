"""Sends requests that Schemathesis generates from openapi.yaml to the WSGI application."""

import pytest
from django.core.signals import request_finished, request_started
from django.db import close_old_connections
from hypothesis import given
from hypothesis import strategies as st
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from accounts.tokens import start_session
from config.wsgi import application
from tests.access_table import get_permitted_viewer
from tests.support.calls import roll_back_changes
from tests.support.fuzzing import build_fuzz_settings
from tests.support.openapi import API_SCHEMA, OPERATIONS, list_input_fields
from tests.support.sample_inputs import build_sample_input

pytestmark = pytest.mark.django_db

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
BODY_OPERATIONS = [name for name, definition in OPERATIONS.items() if "requestBody" in definition]
INPUT_OPERATIONS = sorted({name for name, _ in list_input_fields("string", "number")})


@pytest.fixture(autouse=True)
def connect_application(settings, monkeypatch):
    monkeypatch.setattr(API_SCHEMA, "app", application)
    settings.ALLOWED_HOSTS = ["localhost"]
    # As in Django's test client: the connection's transaction holds the dataset.
    request_started.disconnect(close_old_connections)
    request_finished.disconnect(close_old_connections)
    yield
    request_started.connect(close_old_connections)
    request_finished.connect(close_old_connections)


def substitute_existing_ids(dataset, values):
    """Make `values` name the dataset's rows, since a random id gets no further than a 404."""
    if isinstance(values, dict):
        values.update({name: dataset.ids[name] for name in values.keys() & dataset.ids.keys()})


def send_and_validate(dataset, operation, case):
    with roll_back_changes(dataset):
        credentials = start_session(user=dataset.users[get_permitted_viewer(operation)])
        headers = {"Authorization": f"Bearer {credentials.access}"}
        return case.call_and_validate(headers=headers, checks=CHECKS)


def get_schema_operation(operation):
    method, path = operation.split()
    return API_SCHEMA[path][method]


@pytest.mark.parametrize("operation", OPERATIONS)
def test_successful_response_conforms(dataset, operation):
    sample_input = build_sample_input(dataset, operation)
    if "file" in sample_input:
        sample_input["file"] = sample_input["file"].read()
    location = "body" if operation in BODY_OPERATIONS else "query"
    case = get_schema_operation(operation).Case(
        path_parameters=dataset.ids, **{location: sample_input}
    )

    response = send_and_validate(dataset, operation, case)

    assert response.status_code < 300


@pytest.mark.parametrize("operation", INPUT_OPERATIONS)
@build_fuzz_settings(quick_example_count=4)
@given(data=st.data())
def test_response_to_a_valid_request_conforms(dataset, operation, data):
    case = data.draw(get_schema_operation(operation).as_strategy(GenerationMode.POSITIVE))
    substitute_existing_ids(dataset, case.path_parameters)
    substitute_existing_ids(dataset, case.query)
    substitute_existing_ids(dataset, case.body)

    send_and_validate(dataset, operation, case)


@pytest.mark.parametrize("operation", BODY_OPERATIONS)
@build_fuzz_settings(quick_example_count=4)
@given(data=st.data())
def test_response_to_an_invalid_request_conforms(dataset, operation, data):
    case = data.draw(get_schema_operation(operation).as_strategy(GenerationMode.NEGATIVE))
    substitute_existing_ids(dataset, case.path_parameters)

    send_and_validate(dataset, operation, case)
