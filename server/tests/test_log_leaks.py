"""Each test also runs under the standard formatter, to show that the marker reaches the log."""

import logging

import pytest
from django.db import connection

from accounts.tests.clients import create_client
from core.log_formatter import RedactingFormatter
from tests.support.markers import MARKERS, find_markers
from tests.support.outcomes import capture_log
from tests.support.sample_inputs import build_sample_input

pytestmark = pytest.mark.django_db


def raise_database_error(visit, mutation_id):
    with connection.cursor() as cursor:
        cursor.execute("SELECT %s::integer", [visit.note])


@pytest.mark.parametrize(
    ("formatter_class", "expected_markers"),
    [(RedactingFormatter, set()), (logging.Formatter, {"note"})],
)
def test_note_in_a_database_error_is_redacted(
    dataset, monkeypatch, formatter_class, expected_markers
):
    monkeypatch.setattr("visits.services.visits.save_new_version", raise_database_error)
    client = create_client(dataset.users["owner"])
    client.raise_request_exception = False

    with capture_log(formatter_class()) as log:
        client.post("/visits", build_sample_input(dataset, "POST /visits"))

    assert find_markers(log.getvalue()) == expected_markers


@pytest.mark.parametrize(
    ("formatter_class", "expected_markers"),
    [(RedactingFormatter, set()), (logging.Formatter, {"share_token"})],
)
def test_token_in_a_refused_path_is_redacted(client, formatter_class, expected_markers):
    with capture_log(formatter_class()) as log:
        client.get(f"/share/{MARKERS['share_token']}/photos/missing")

    assert find_markers(log.getvalue()) == expected_markers
