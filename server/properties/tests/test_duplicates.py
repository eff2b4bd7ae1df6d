import pytest

from accounts.tests.clients import create_client
from properties.tests.factories import PropertyFactory, create_reviewed_property
from visits.tests.factories import VisitFactory

pytestmark = pytest.mark.django_db


def list_duplicate_addresses(client):
    response = client.get("/properties/duplicates", {"lat": 37.7684, "lng": -122.4463})
    return [result["address"] for result in response.json()["results"]]


def test_reviewed_properties_within_15_meters_are_offered_nearest_first(guest_client):
    create_reviewed_property(address="14 Meters St", lat=37.76853)
    create_reviewed_property(address="17 Meters St", lat=37.76855)
    create_reviewed_property(address="1 Meters St", lat=37.76841)

    assert list_duplicate_addresses(guest_client) == ["1 Meters St", "14 Meters St"]


def test_property_visited_twice_is_offered_once_to_its_visitor():
    visit = VisitFactory(property__address="710 Ashbury St")
    VisitFactory(user=visit.user, property=visit.property)

    assert list_duplicate_addresses(create_client(visit.user)) == ["710 Ashbury St"]


def test_property_visited_by_someone_else_is_not_offered(guest_client):
    VisitFactory()

    assert list_duplicate_addresses(guest_client) == []


def test_query_count_does_not_grow_with_duplicates(guest_client, django_assert_num_queries):
    PropertyFactory.create_batch(5, review_count=1, avg_score=4)

    with django_assert_num_queries(2):
        list_duplicate_addresses(guest_client)
