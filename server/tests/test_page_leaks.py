import pytest

from sharing.tests.calls import request_link
from tests.support.crawler import crawl_pages, find_markers_by_path

pytestmark = pytest.mark.django_db


@pytest.fixture
def crawl_link(dataset, client):
    """Creates a link, and opens its pages and photos without an account."""

    def create_and_crawl(sender="owner", **body):
        link = request_link(dataset.users[sender], **body).json()
        responses = crawl_pages(client, f"/share/{link['token']}")
        assert {response.status_code for response in responses.values()} == {200}
        return responses

    return create_and_crawl


def find_page_markers(responses):
    # A recipient already has the token.
    return set().union(*find_markers_by_path(responses).values()) - {"share_token"}


@pytest.mark.parametrize("target_type", ["visit", "shortlist"])
@pytest.mark.parametrize(
    ("options", "expected_markers"),
    [({}, {"address"}), ({"showsNotes": True}, {"address", "note", "caption"})],
    ids=["default", "with notes"],
)
def test_private_link_shows_only_what_the_owner_chose(
    dataset, crawl_link, target_type, options, expected_markers
):
    visit_ids = [dataset.ids["visitId"], dataset.ids["secondVisitId"]]

    responses = crawl_link(
        targetType=target_type, targetId=visit_ids[0], visitIds=visit_ids, **options
    )

    assert find_page_markers(responses) == expected_markers


@pytest.mark.parametrize(
    ("sender", "target_type", "id_name", "expected_markers"),
    [
        ("owner", "agent", "agentId", set()),
        ("owner", "property", "visitedPropertyId", {"address"}),
        ("guest", "property", "propertyId", {"name"}),
        ("guest", "review", "reviewId", {"name"}),
        ("listing_agent", "seller_report", "propertyId", {"name"}),
    ],
)
def test_other_link_names_the_owner_only_as_a_review_author(
    dataset, crawl_link, sender, target_type, id_name, expected_markers
):
    responses = crawl_link(sender, targetType=target_type, targetId=dataset.ids[id_name])

    assert find_page_markers(responses) == expected_markers


def test_crawl_reaches_the_photos(dataset, crawl_link):
    responses = crawl_link(targetType="visit", targetId=dataset.ids["visitId"])

    assert "image/jpeg" in {response["Content-Type"] for response in responses.values()}
