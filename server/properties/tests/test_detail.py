from uuid import uuid4

from properties.tests.factories import PropertyFactory, create_reviewed_property


def test_detail_has_the_category_averages(guest_client):
    reviewed_property = create_reviewed_property("4.2")

    response = guest_client.get(f"/properties/{reviewed_property.id}")

    assert response.json()["categoryAverages"] == {
        "layout": 4.2,
        "condition": 4.2,
        "light": 4.2,
        "location": 4.2,
        "value": 4.2,
    }


def test_rank_counts_reviewed_properties_within_a_mile(guest_client):
    ranked_property = create_reviewed_property("4.2", lat=37.77)
    create_reviewed_property("4.8", lat=37.784)  # 0.97 miles away
    create_reviewed_property("5.0", lat=37.785)  # 1.04 miles away
    create_reviewed_property("3.0", lat=37.771)
    PropertyFactory(lat=37.771)

    response = guest_client.get(f"/properties/{ranked_property.id}")

    assert response.json()["publicRank"] == {"rank": 2, "propertyCount": 3}


def test_equal_scores_share_a_rank(guest_client):
    create_reviewed_property("4.2")
    tied_property = create_reviewed_property("4.2")

    response = guest_client.get(f"/properties/{tied_property.id}")

    assert response.json()["publicRank"] == {"rank": 1, "propertyCount": 2}


def test_unreviewed_property_has_no_rank(guest_client):
    response = guest_client.get(f"/properties/{PropertyFactory().id}")

    assert response.json()["publicRank"] is None


def test_unknown_property_returns_404(guest_client):
    response = guest_client.get(f"/properties/{uuid4()}")

    assert response.status_code == 404
