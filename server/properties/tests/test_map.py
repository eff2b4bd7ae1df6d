import pytest

from properties.map_cells import rebuild_map_cells
from properties.models import Property
from properties.tests.factories import PropertyFactory, create_reviewed_property
from visits.tests.factories import VisitFactory

NEIGHBORHOOD_BBOX = "-122.46,37.76,-122.43,37.78"


def get_content(client, bbox=NEIGHBORHOOD_BBOX):
    return client.get("/properties", {"bbox": bbox}).json()


def load_reviewed_properties(points):
    Property.objects.bulk_create(
        PropertyFactory.build(lat=lat, lng=lng, review_count=1, avg_score=4) for lat, lng in points
    )
    rebuild_map_cells()


def test_reviewed_property_is_a_pin(guest_client):
    reviewed_property = create_reviewed_property("4.2", address="731 Ashbury St", unit="2")

    content = get_content(guest_client)

    assert content == {
        "pins": [
            {
                "id": str(reviewed_property.id),
                "address": "731 Ashbury St",
                "unit": "2",
                "lat": 37.7684,
                "lng": -122.4463,
                "reviewCount": 1,
                "avgScore": 4.2,
            }
        ],
        "clusters": [],
    }


def test_privately_visited_property_is_not_on_the_map(guest_client):
    VisitFactory()

    assert get_content(guest_client) == {"pins": [], "clusters": []}


def test_property_outside_the_bbox_is_not_a_pin(guest_client):
    create_reviewed_property(lat=37.7801)

    assert get_content(guest_client)["pins"] == []


def test_300_properties_are_pins_despite_others_just_outside(guest_client):
    load_reviewed_properties([(37.77999, -122.44)] * 300 + [(37.78001, -122.44)] * 5)

    assert len(get_content(guest_client)["pins"]) == 300


def test_301_properties_are_a_cluster_at_their_centroid(guest_client):
    load_reviewed_properties([(37.77, -122.44)] * 301)

    assert get_content(guest_client) == {
        "pins": [],
        "clusters": [pytest.approx({"lat": 37.77, "lng": -122.44, "propertyCount": 301})],
    }


@pytest.mark.parametrize(
    "bbox", ["-180,-90,180,90", "-125,24,-66,50", "-111,29,-89,41", "10,-90,9,90"]
)
def test_at_most_300_clusters_count_every_property(guest_client, bbox):
    load_reviewed_properties(
        [(30 + row / 2, -110 + column / 2) for row in range(20) for column in range(40)]
    )

    clusters = get_content(guest_client, bbox)["clusters"]

    assert len(clusters) <= 300
    assert sum(cluster["propertyCount"] for cluster in clusters) == 800


def test_bbox_across_the_antimeridian_has_pins_on_both_sides(guest_client):
    load_reviewed_properties([(52, 179.5), (52, -179.5), (52, 0)])

    pins = get_content(guest_client, "178,51,-178,53")["pins"]

    assert {pin["lng"] for pin in pins} == {179.5, -179.5}


def test_bbox_across_the_antimeridian_has_clusters_on_both_sides(guest_client):
    load_reviewed_properties([(52, 179.5), (52, -179.5), (52, 0)] * 200)

    clusters = get_content(guest_client, "178,51,-178,53")["clusters"]

    assert {cluster["lng"]: cluster["propertyCount"] for cluster in clusters} == {
        179.5: 200,
        -179.5: 200,
    }


@pytest.mark.parametrize(
    "bbox", ["", "1,2,3", "1,2,3,4,5", "a,b,c,d", "nan,0,1,1", "0,nan,1,1", "0,0,181,1", "0,2,1,1"]
)
def test_invalid_bbox_is_named(guest_client, bbox):
    assert list(get_content(guest_client, bbox)["fieldErrors"]) == ["bbox"]


@pytest.mark.parametrize("property_count", [300, 301])
def test_map_takes_at_most_two_queries_after_authentication(
    guest_client, django_assert_max_num_queries, property_count
):
    load_reviewed_properties([(37.77, -122.44)] * property_count)

    with django_assert_max_num_queries(3):
        get_content(guest_client)
