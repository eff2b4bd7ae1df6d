"""Keeps MapCell equal to a count of the reviewed properties."""

from collections import defaultdict

from django.db import transaction
from django.db.models import F

from geocoding.bulk_insert import insert_missing_rows
from geocoding.spatial import HasCoordinates, Point
from properties.models import IS_REVIEWED, MapCell, Property
from properties.tiles import ZOOM_LEVELS, find_tile

CELL_COLUMNS = ("zoom_level", "x", "y", "property_count", "lat_sum", "lng_sum")


@transaction.atomic(savepoint=False)
def update_map_cells(*, point: HasCoordinates, count_delta: int) -> None:
    """Add `count_delta` properties at `point` to its cell on every level."""
    tiles = [find_tile(point, zoom_level) for zoom_level in ZOOM_LEVELS]
    MapCell.objects.bulk_create([MapCell(pk=tile) for tile in tiles], ignore_conflicts=True)
    cells = MapCell.objects.filter(pk__in=tiles)
    # Every writer locks from the coarsest level to the finest, so none can deadlock.
    list(cells.order_by("zoom_level").select_for_update())
    cells.update(
        property_count=F("property_count") + count_delta,
        lat_sum=F("lat_sum") + count_delta * point.lat,
        lng_sum=F("lng_sum") + count_delta * point.lng,
    )


@transaction.atomic
def rebuild_map_cells() -> None:
    """Recount every cell, after a bulk load of properties. No review may change meanwhile."""
    rows = Property.objects.filter(IS_REVIEWED).values_list("lat", "lng")
    points = [Point(*row) for row in rows.iterator()]
    MapCell.objects.all().delete()
    for zoom_level in ZOOM_LEVELS:
        insert_missing_rows(MapCell, CELL_COLUMNS, _build_cell_rows(points, zoom_level))


def _build_cell_rows(points: list[Point], zoom_level: int) -> list[tuple]:
    points_by_tile = defaultdict(list)
    for point in points:
        points_by_tile[find_tile(point, zoom_level)].append(point)
    return [
        (*tile, len(group), sum(point.lat for point in group), sum(point.lng for point in group))
        for tile, group in sorted(points_by_tile.items())
    ]
