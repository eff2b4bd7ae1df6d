import pytest

from geocoding.models import Address
from geocoding.spatial import BoundingBox, Point, compute_distance_meters, filter_within_bbox
from geocoding.tests.factories import create_addresses


@pytest.mark.django_db
@pytest.mark.parametrize(
    ("bbox", "expected_numbers"),
    [
        (BoundingBox(-179, 51, -170, 53), {"2", "3"}),
        (BoundingBox(-179, 52.1, -170, 53), set()),
        (BoundingBox(172, 51, -175, 53), {"1", "2"}),
    ],
)
def test_bbox_filter_works_on_both_sides_of_the_antimeridian(bbox, expected_numbers):
    create_addresses("1 Main St", lat=52, lng=173)
    create_addresses("2 Main St", lat=52, lng=-177)
    create_addresses("3 Main St", lat=52, lng=-174)

    addresses = filter_within_bbox(Address.objects.all(), bbox)

    assert {address.number for address in addresses} == expected_numbers


def test_distance_follows_the_great_circle():
    distance_meters = compute_distance_meters(Point(37.7749, -122.4194), Point(40.7128, -74.006))

    assert distance_meters == pytest.approx(4_129_000, abs=1_000)
