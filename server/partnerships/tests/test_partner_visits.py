import pytest

from account_moderation.services import set_user_suspended
from accounts.tests.clients import create_client
from accounts.tests.factories import BuyerFactory
from partnerships.tests.factories import create_partner
from visits.models import Visit
from visits.tests.factories import PhotoFactory, VisitFactory

pytestmark = pytest.mark.django_db

NO_SCORES = {"layout": None, "condition": None, "light": None, "location": None, "value": None}
PRIVATE_PATHS = ["/partnership/visits", "/partnership/photos/{photo_id}", "/photos/{photo_id}"]


@pytest.fixture
def visit():
    return VisitFactory(note="Damp under the stairs")


@pytest.fixture
def partner(visit):
    return create_partner(visit.user)


def get_partner_visit(viewer):
    return create_client(viewer).get("/partnership/visits").json()["results"][0]


def test_partner_reads_the_note(partner):
    assert get_partner_visit(partner)["note"] == "Damp under the stairs"


def test_partner_reads_a_photo(visit, partner):
    response = create_client(partner).get(f"/partnership/photos/{PhotoFactory(visit=visit).id}")

    assert response["Content-Type"] == "image/jpeg"


def test_scores_stay_hidden_while_the_viewers_visit_is_unscored(visit, partner):
    VisitFactory(user=partner, property=visit.property, scores=NO_SCORES)

    partner_visit = get_partner_visit(partner)

    assert partner_visit["isScoreHidden"] is True
    assert (partner_visit["scores"], partner_visit["computedScore"]) == (NO_SCORES, None)


def test_scores_show_once_the_viewer_has_scored_the_property(visit, partner):
    VisitFactory(user=partner, property=visit.property)

    assert get_partner_visit(partner)["computedScore"] == 4.0


def test_scores_show_once_the_viewer_reveals_them(visit, partner):
    create_client(partner).post("/partnership/reveals", {"propertyId": visit.property_id})

    assert get_partner_visit(partner)["computedScore"] == 4.0


def test_unscored_visit_is_not_marked_hidden():
    viewer = create_partner(VisitFactory(scores=NO_SCORES).user)

    assert get_partner_visit(viewer)["isScoreHidden"] is False


def test_partner_cannot_delete_the_visit(visit, partner):
    create_client(partner).delete(f"/visits/{visit.id}")

    assert Visit.objects.filter(id=visit.id).exists()


@pytest.mark.parametrize("path", PRIVATE_PATHS)
def test_buyer_without_a_partner_gets_404(visit, partner, path):
    photo = PhotoFactory(visit=visit)

    response = create_client(BuyerFactory()).get(path.format(photo_id=photo.id))

    assert response.status_code == 404


def test_another_buyers_partner_cannot_read_the_photo(visit):
    client = create_client(create_partner(BuyerFactory()))

    response = client.get(f"/partnership/photos/{PhotoFactory(visit=visit).id}")

    assert response.status_code == 404


@pytest.mark.parametrize("path", PRIVATE_PATHS)
@pytest.mark.parametrize("is_ended_by_owner", [True, False])
def test_former_partner_gets_404(visit, partner, path, is_ended_by_owner):
    photo = PhotoFactory(visit=visit)
    create_client(visit.user if is_ended_by_owner else partner).delete("/partnership")

    response = create_client(partner).get(path.format(photo_id=photo.id))

    assert response.status_code == 404


def test_suspended_partners_visits_are_not_listed(visit, partner):
    set_user_suspended(user=visit.user, is_suspended=True)

    response = create_client(partner).get("/partnership/visits")

    assert response.json()["results"] == []


def test_suspended_partners_photo_returns_404(visit, partner):
    set_user_suspended(user=visit.user, is_suspended=True)

    response = create_client(partner).get(f"/partnership/photos/{PhotoFactory(visit=visit).id}")

    assert response.status_code == 404


@pytest.mark.parametrize("visit_count", [1, 10])
def test_query_count_is_constant(visit, partner, django_assert_num_queries, visit_count):
    PhotoFactory.create_batch(visit_count, visit__user=visit.user)
    client = create_client(partner)

    with django_assert_num_queries(4):
        client.get("/partnership/visits")
