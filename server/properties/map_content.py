"""Chooses between pins and clusters for a bounding box, in at most two queries.

Rows are built with the API's camelCase keys, because a serializer and the camelCase renderer
would take several times longer than the queries.
"""

from typing import Any

from django.db.models import CharField, FloatField, Q
from django.db.models.functions import Cast

from geocoding.spatial import BoundingBox, filter_within_bbox
from properties.models import IS_REVIEWED, MapCell, Property
from properties.tiles import TileRange, find_finest_tile_range

MAX_ITEM_COUNT = 300
# The casts save building a UUID and a Decimal per pin, only to convert both again for JSON.
PIN_COLUMNS: dict[str, str | Cast] = {
    "id": Cast("id", CharField()),
    "address": "address",
    "unit": "unit",
    "lat": "lat",
    "lng": "lng",
    "reviewCount": "review_count",
    "avgScore": Cast("avg_score", FloatField()),
}


def get_map_content(bbox: BoundingBox) -> dict[str, list[Any]]:
    tiles = find_finest_tile_range(bbox, MAX_ITEM_COUNT)
    cells = _list_cells(tiles)
    # Cells on the border reach outside `bbox`, so only the others give a lower bound.
    min_count = sum(cell.property_count for cell in cells if tiles.is_interior(cell.x, cell.y))
    if min_count <= MAX_ITEM_COUNT:
        pins = _list_pins(bbox, limit=MAX_ITEM_COUNT + 1)
        if len(pins) <= MAX_ITEM_COUNT:
            return {"pins": pins, "clusters": []}
    return {"pins": [], "clusters": [_build_cluster(cell) for cell in cells]}


def _list_cells(tiles: TileRange) -> list[Any]:
    is_in_columns = Q(x__range=(tiles.first_x, tiles.last_x))
    if tiles.last_x >= tiles.grid_width:
        is_in_columns |= Q(x__lte=tiles.last_x - tiles.grid_width)
    cells = MapCell.objects.filter(
        is_in_columns,
        zoom_level=tiles.zoom_level,
        y__range=(tiles.first_y, tiles.last_y),
        property_count__gt=0,
    )
    return list(cells.values_list("x", "y", "property_count", "lat_sum", "lng_sum", named=True))


def _list_pins(bbox: BoundingBox, limit: int) -> list[Any]:
    properties = filter_within_bbox(Property.objects.filter(IS_REVIEWED), bbox)
    rows = properties.values_list(*PIN_COLUMNS.values())[:limit]
    return [dict(zip(PIN_COLUMNS, row, strict=True)) for row in rows]


def _build_cluster(cell: Any) -> dict[str, float]:
    return {
        "lat": cell.lat_sum / cell.property_count,
        "lng": cell.lng_sum / cell.property_count,
        "propertyCount": cell.property_count,
    }
