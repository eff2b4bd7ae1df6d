"""Sends every operation as every viewer, and compares the outcomes with access_table.py."""

import logging
from functools import cache

import pytest

from tests.access_table import (
    DISCLOSURES,
    SIDE_EFFECTS,
    STATUS_TABLE,
    VIEWERS,
    WRITE_OPERATIONS,
    get_expected_statuses,
)
from tests.support.markers import MARKERS, find_markers, find_response_markers
from tests.support.openapi import OPERATIONS
from tests.support.outcomes import read_owner_rows, record_outcome
from tests.support.sample_inputs import PHOTO_CONTENT

pytestmark = pytest.mark.django_db


@pytest.fixture(autouse=True)
def set_production_log_level(caplog):
    caplog.set_level(logging.INFO)


@pytest.fixture(scope="module")
def get_outcomes(dataset):
    """Returns each viewer's outcome of an operation. The requests are sent once for all tests."""

    @cache
    def record_outcomes(operation):
        return {viewer: record_outcome(dataset, operation, viewer) for viewer in VIEWERS}

    return record_outcomes


def omit_owner_and_empty_values(values_by_viewer):
    return {
        viewer: value for viewer, value in values_by_viewer.items() if value and viewer != "owner"
    }


def test_table_lists_exactly_the_operations_in_the_openapi_file():
    assert set(STATUS_TABLE) == set(OPERATIONS)


@pytest.mark.parametrize("operation", STATUS_TABLE)
def test_each_viewer_gets_the_listed_status(get_outcomes, operation):
    outcomes = get_outcomes(operation)

    statuses = {viewer: outcome.response.status_code for viewer, outcome in outcomes.items()}
    assert statuses == get_expected_statuses(operation)


@pytest.mark.parametrize("operation", STATUS_TABLE)
def test_other_viewers_get_only_the_listed_markers(get_outcomes, operation):
    outcomes = get_outcomes(operation)

    markers = {viewer: find_response_markers(item.response) for viewer, item in outcomes.items()}
    assert omit_owner_and_empty_values(markers) == DISCLOSURES.get(operation, {})


@pytest.mark.parametrize("operation", WRITE_OPERATIONS)
def test_other_viewers_change_only_the_listed_rows(dataset, get_outcomes, operation):
    original_rows = read_owner_rows(dataset)

    outcomes = get_outcomes(operation)

    changed_models = {
        viewer: {
            model for model, rows in outcome.owner_rows.items() if rows != original_rows[model]
        }
        for viewer, outcome in outcomes.items()
    }
    assert omit_owner_and_empty_values(changed_models) == SIDE_EFFECTS.get(operation, {})


@pytest.mark.parametrize(
    ("operation", "id_name", "expected_viewer"),
    [
        ("GET /visits", "visitId", "owner"),
        ("GET /visits/manifest", "visitId", "owner"),
        ("GET /shares", "token", "owner"),
        ("GET /account/reviews", "reviewId", "owner"),
        ("GET /blocks", "blockId", "owner"),
        ("GET /follows", "agentId", "owner"),
        ("GET /feed", "agentId", "owner"),
        ("GET /requests", "requestId", "owner"),
        ("GET /requests/options", "requestId", "owner"),
        ("GET /partnership/visits", "visitId", "partner"),
        ("GET /requests/received", "requestId", "agent"),
        ("GET /stats/reviews", "propertyId", "agent"),
        ("GET /listings", "claimId", "listing_agent"),
        ("GET /concerns/unanswered", "concernId", "listing_agent"),
    ],
)
def test_row_is_listed_for_one_viewer(dataset, get_outcomes, operation, id_name, expected_viewer):
    row_id = dataset.ids[id_name]

    outcomes = get_outcomes(operation)

    viewers = [viewer for viewer, outcome in outcomes.items() if row_id in outcome.response.text]
    assert viewers == [expected_viewer]


@pytest.mark.parametrize("operation", WRITE_OPERATIONS)
def test_mail_to_other_people_holds_no_marker(get_outcomes, operation):
    outcomes = get_outcomes(operation)

    mails = [mail for outcome in outcomes.values() for mail in outcome.mails]
    texts = [str(mail.message()) for mail in mails if mail.recipients() != [MARKERS["email"]]]
    assert find_markers("".join(texts)) == set()


@pytest.mark.parametrize("operation", STATUS_TABLE)
def test_log_holds_no_marker(get_outcomes, operation):
    outcomes = get_outcomes(operation)

    assert find_markers("".join(outcome.log_text for outcome in outcomes.values())) == set()


@pytest.mark.parametrize("operation", STATUS_TABLE)
def test_response_forbids_caching(get_outcomes, operation):
    outcomes = get_outcomes(operation)

    assert {outcome.response.get("Cache-Control") for outcome in outcomes.values()} == {"no-store"}


@pytest.mark.parametrize(
    ("operation", "expected_markers"),
    [
        ("GET /account", {"user_id", "name", "email"}),
        ("GET /visits", {"address", "note", "caption"}),
        ("GET /requests", {"question"}),
        ("GET /shares", {"address", "share_token"}),
    ],
)
def test_scan_finds_markers_in_the_owners_response(get_outcomes, operation, expected_markers):
    outcome = get_outcomes(operation)["owner"]

    assert find_response_markers(outcome.response) == expected_markers


def test_scan_finds_the_marker_in_the_original_photo():
    assert find_markers(PHOTO_CONTENT.decode("latin-1")) == {"photo_metadata"}


def test_scan_finds_the_marker_in_mail_to_the_owner(get_outcomes):
    [mail] = get_outcomes("POST /requests/{requestId}/answer")["agent"].mails

    assert find_markers(str(mail.message())) == {"email"}


def test_scan_receives_the_mail_that_a_background_task_sends_to_agents(get_outcomes):
    mails = get_outcomes("POST /requests")["owner"].mails

    assert [mail.subject for mail in mails] == ["A buyer would like your opinion"] * 2
