"""Even a superuser sees a buyer only as an account and as the author of reviews."""

import pytest

from accounts.tests.clients import create_staff_client
from moderation.tests.calls import post_report
from tests.support.crawler import crawl_pages, find_markers_by_path
from tests.support.markers import MARKERS

pytestmark = pytest.mark.django_db

OWNER_PATH = f"/admin/accounts/user/{MARKERS['user_id']}"


@pytest.fixture
def staff_client():
    return create_staff_client()


def test_only_account_and_review_pages_hold_markers(dataset, staff_client):
    post_report(dataset.users["owner"], dataset.users["agent"].reviews.get())

    responses = crawl_pages(staff_client, "/admin/")

    assert find_markers_by_path(responses) == {
        "/admin/accounts/user/": {"user_id", "name", "email"},
        f"{OWNER_PATH}/change/": {"user_id", "name", "email"},
        f"{OWNER_PATH}/history/": {"user_id", "name"},
        "/admin/reviews/review/": {"name"},
        f"/admin/reviews/review/{dataset.ids['reviewId']}/change/": {"user_id", "name"},
    }


# No page links to these. A confirmation would list every row that the deletion cascades to.
each_row_path = pytest.mark.parametrize(
    "row_path",
    [
        OWNER_PATH,
        "/admin/accounts/agentprofile/{agentId}",
        "/admin/listings/listingclaim/{claimId}",
        "/admin/reviews/review/{reviewId}",
    ],
)


@each_row_path
def test_delete_confirmation_is_refused_for_one_row(dataset, staff_client, row_path):
    response = staff_client.get(f"{row_path.format(**dataset.ids)}/delete/")

    assert response.status_code == 403


@each_row_path
def test_delete_confirmation_is_not_shown_for_selected_rows(dataset, staff_client, row_path):
    list_path, row_id = row_path.format(**dataset.ids).rsplit("/", 1)
    form = {"action": "delete_selected", "index": 0, "_selected_action": row_id}

    response = staff_client.post(f"{list_path}/", form, follow=True)

    assert response.templates[0].name == "admin/change_list.html"


@pytest.mark.parametrize(
    "query",
    [
        "opinion_requests={requestId}",
        "opinion_requests__property={propertyId}",
        "visits__note__startswith=N",
        "follows__isnull=False",
        "password__startswith=argon2",
    ],
)
def test_accounts_cannot_be_filtered_by_private_data(dataset, staff_client, query):
    response = staff_client.get(f"/admin/accounts/user/?{query.format(**dataset.ids)}")

    assert response.status_code == 400


@pytest.mark.parametrize(
    "url",
    [
        "/admin/accounts/user/?role__exact=buyer&is_active__exact=1&q=example&o=1",
        "/admin/accounts/agentprofile/?verified__exact=0&is_licence_rejected__exact=0&region=CA",
        "/admin/listings/listingclaim/?status__exact=pending",
        "/admin/reviews/review/?decision=pending",
    ],
)
def test_offered_filter_is_accepted(staff_client, url):
    assert staff_client.get(url).status_code == 200
