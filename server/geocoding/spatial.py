"""Spatial queries, without PostGIS, on any model that has `lat` and `lng` columns.

They share one GiST index on the Mercator projection of the two columns. Mercator has the same
local scale in every direction, so planar distance orders neighbors correctly.
"""

import math
from typing import NamedTuple, Protocol, TypeVar

from django.contrib.postgres.indexes import GistIndex
from django.db.models import BooleanField, Field, FloatField, Func, Q, QuerySet

EARTH_RADIUS_METERS = 6_371_000
METERS_PER_DEGREE = math.radians(EARTH_RADIUS_METERS)
# The projection diverges at the poles.
MAX_LATITUDE = 85

QuerySetT = TypeVar("QuerySetT", bound=QuerySet)


class HasCoordinates(Protocol):
    @property
    def lat(self) -> float: ...

    @property
    def lng(self) -> float: ...


class Point(NamedTuple):
    lat: float
    lng: float


class BoundingBox(NamedTuple):
    """`west` exceeds `east` in a box that crosses the antimeridian."""

    west: float
    south: float
    east: float
    north: float


class Geometry(Func):
    """A call that returns one of PostgreSQL's built-in geometric types."""

    output_field: Field = Field()


class MercatorPoint(Geometry):
    function = "point"

    def __init__(self) -> None:
        super().__init__(
            "lng", Func("lat", template="degrees(asinh(tan(radians(%(expressions)s))))")
        )


class IsInside(Func):
    template = "(%(expressions)s)"
    arg_joiner = " <@ "
    output_field = BooleanField()


class PlanarDistance(Func):
    template = "(%(expressions)s)"
    arg_joiner = " <-> "
    output_field = FloatField()


def build_location_index(name: str, condition: Q | None = None) -> GistIndex:
    return GistIndex(MercatorPoint(), name=name, condition=condition)


def project_latitude(lat: float) -> float:
    """Return the Mercator y of `lat`, in degrees of longitude."""
    return math.degrees(math.asinh(math.tan(math.radians(lat))))


def order_by_distance(queryset: QuerySetT, center: HasCoordinates) -> QuerySetT:
    return queryset.order_by(PlanarDistance(MercatorPoint(), _project_point(center)))


def filter_within_radius(
    queryset: QuerySetT, center: HasCoordinates, radius_meters: float
) -> QuerySetT:
    projected_radius = radius_meters / METERS_PER_DEGREE / math.cos(math.radians(center.lat))
    circle = Geometry(_project_point(center), projected_radius, function="circle")
    return queryset.filter(IsInside(MercatorPoint(), circle))


def filter_within_bbox(queryset: QuerySetT, bbox: BoundingBox) -> QuerySetT:
    if bbox.west <= bbox.east:
        return queryset.filter(_build_bbox_condition(bbox))
    return queryset.filter(
        _build_bbox_condition(bbox._replace(east=180))
        | _build_bbox_condition(bbox._replace(west=-180))
    )


def compute_distance_meters(start: HasCoordinates, end: HasCoordinates) -> float:
    """Return the great-circle distance, by the haversine formula."""
    start_lat, end_lat = math.radians(start.lat), math.radians(end.lat)
    lat_term = math.sin((end_lat - start_lat) / 2) ** 2
    lng_term = math.sin(math.radians(end.lng - start.lng) / 2) ** 2
    haversine = lat_term + math.cos(start_lat) * math.cos(end_lat) * lng_term
    return 2 * EARTH_RADIUS_METERS * math.asin(min(1, math.sqrt(haversine)))


def _project_point(point: HasCoordinates) -> Geometry:
    return Geometry(point.lng, project_latitude(point.lat), function="point")


def _build_bbox_condition(bbox: BoundingBox) -> Q:
    south_west = _project_point(Point(bbox.south, bbox.west))
    north_east = _project_point(Point(bbox.north, bbox.east))
    return Q(IsInside(MercatorPoint(), Geometry(south_west, north_east, function="box")))
