import pytest
from django.db import connection
from psycopg.sql import SQL, Identifier

from accounts.tests.clients import create_client, create_staff_client
from accounts.tests.factories import AgentFactory
from accounts.tests.mailed_codes import request_code
from listings.tests.factories import ListingClaimFactory
from opinion_requests.tests.factories import OpinionRequestFactory
from partnerships.tests.factories import create_partner
from reviews.tests.factories import ConcernFactory, ReviewFactory
from visits.tests.factories import PhotoFactory

pytestmark = pytest.mark.django_db(transaction=True)

MARKER = "privatemarker"
ROW_SEARCH_SQL = SQL("SELECT 1 FROM {} AS item WHERE item::text ILIKE %s")


def find_tables_containing(text):
    matching_tables = set()
    with connection.cursor() as cursor:
        for table in connection.introspection.table_names():
            cursor.execute(ROW_SEARCH_SQL.format(Identifier(table)).as_string(), [f"%{text}%"])
            if cursor.fetchone():
                matching_tables.add(table)
    return matching_tables


def post_as(user, path, body=None):
    response = create_client(user).post(path, body)
    assert response.status_code < 300, response.content
    return response


@pytest.fixture
def user():
    """An agent who has used every feature, with MARKER in all private text."""
    user = AgentFactory(
        email=f"{MARKER}@example.com",
        display_name=MARKER,
        agent_profile__licence_number=MARKER,
        agent_profile__brokerage=MARKER,
        agent_profile__verified=False,
    )
    concern = ConcernFactory()
    review = concern.review
    claim = ListingClaimFactory(agent=user, property=review.property, status="pending")
    staff_client = create_staff_client()
    staff_client.post(f"/admin/accounts/agentprofile/{user.id}/actions/verify/")
    staff_client.post(f"/admin/listings/listingclaim/{claim.id}/actions/approve/")

    photo = PhotoFactory(
        caption=MARKER, visit__user=user, visit__note=MARKER, visit__property__created_by=user
    )
    ReviewFactory(author=user)
    create_partner(user)
    OpinionRequestFactory(buyer=user, question=MARKER)
    OpinionRequestFactory(agent=user.agent_profile)
    request_code(user.email, "password_reset")
    post_as(user, f"/concerns/{concern.id}/answer", {"answer": "The roof is new."})
    post_as(user, "/shares", {"targetType": "visit", "targetId": photo.visit_id})
    post_as(user, "/follows", {"agentId": review.author_id})
    post_as(review.author, "/follows", {"agentId": user.id})
    post_as(review.author, "/shares", {"targetType": "agent", "targetId": user.id})
    post_as(user, f"/reviews/{review.id}/read")
    post_as(user, f"/reviews/{review.id}/report", {"reason": "spam"})
    post_as(user, f"/reviews/{review.id}/block")
    return user


def test_scan_finds_private_text_before_deletion(user):
    assert find_tables_containing(MARKER) == {
        "accounts_agentprofile",
        "accounts_user",
        "django_admin_log",
        "opinion_requests_opinionrequest",
        "visits_photo",
        "visits_visit",
    }


def test_no_row_holds_private_text_after_deletion(user):
    create_client(user).delete("/account")

    assert find_tables_containing(MARKER) == set()


def test_no_row_holds_the_user_id_after_deletion(user):
    create_client(user).delete("/account")

    assert find_tables_containing(user.id) == set()


def test_only_the_files_of_other_users_remain(list_stored_files):
    PhotoFactory()
    expected_files = list_stored_files()
    owner = PhotoFactory().visit.user

    create_client(owner).delete("/account")

    assert len(expected_files) == 2
    assert list_stored_files() == expected_files
