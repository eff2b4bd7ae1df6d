from properties.tests.factories import PropertyFactory, create_reviewed_property
from visits.tests.factories import VisitFactory


def get_page(client, **parameters):
    return client.get("/properties/nearby", {"lat": 37.77, "lng": -122.4463, **parameters}).json()


def list_addresses(page):
    return [result["address"] for result in page["results"]]


def test_list_is_sorted_by_distance(guest_client):
    create_reviewed_property(address="3 Far St", lat=45)
    create_reviewed_property(address="1 Near St", lat=37.771)
    create_reviewed_property(address="2 Middle St", lat=37.76)

    page = get_page(guest_client)

    assert list_addresses(page) == ["1 Near St", "2 Middle St", "3 Far St"]


def test_score_order_ranks_the_properties_within_a_mile(guest_client):
    create_reviewed_property("3.1", address="1 Near St", lat=37.771)
    create_reviewed_property("4.6", address="2 Middle St", lat=37.76)
    create_reviewed_property("5.0", address="3 Far St", lat=37.79)

    page = get_page(guest_client, order="score")

    assert list_addresses(page) == ["2 Middle St", "1 Near St"]


def test_privately_visited_property_is_not_listed(guest_client):
    VisitFactory()

    assert get_page(guest_client) == {"results": [], "next": None}


def test_pages_list_each_property_once(guest_client):
    PropertyFactory.create_batch(25, review_count=1, avg_score=4)

    first_page = get_page(guest_client)
    last_page = get_page(guest_client, cursor=first_page["next"])

    assert len({*list_addresses(first_page), *list_addresses(last_page)}) == 25
    assert last_page["next"] is None


def test_invalid_cursor_is_refused(guest_client):
    assert get_page(guest_client, cursor="x")["code"] == "not_found"


def test_query_count_does_not_grow_with_properties(guest_client, django_assert_num_queries):
    PropertyFactory.create_batch(25, review_count=1, avg_score=4)

    with django_assert_num_queries(2):
        get_page(guest_client)
