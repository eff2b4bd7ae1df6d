"""The Web Mercator tile grid that MapCell rows lie on."""

from dataclasses import dataclass
from typing import NamedTuple

from geocoding.spatial import BoundingBox, HasCoordinates, Point, project_latitude

# Level 4 covers the world with 256 tiles. A tile of level 17 is about 250 m wide.
ZOOM_LEVELS = range(4, 18)


class Tile(NamedTuple):
    zoom_level: int
    x: int
    y: int


@dataclass(frozen=True)
class TileRange:
    """An inclusive rectangle of tiles. `last_x` passes the grid's width at the antimeridian."""

    zoom_level: int
    first_x: int
    last_x: int
    first_y: int
    last_y: int

    @property
    def grid_width(self) -> int:
        return 1 << self.zoom_level

    @property
    def tile_count(self) -> int:
        return (self.last_x - self.first_x + 1) * (self.last_y - self.first_y + 1)

    def is_interior(self, x: int, y: int) -> bool:
        unwrapped_x = x if x >= self.first_x else x + self.grid_width
        return self.first_x < unwrapped_x < self.last_x and self.first_y < y < self.last_y


def find_tile(point: HasCoordinates, zoom_level: int) -> Tile:
    grid_width = 1 << zoom_level
    x = int((180 + point.lng) / 360 * grid_width)
    y = int((180 - project_latitude(point.lat)) / 360 * grid_width)
    # Longitude 180 is the eastern edge of the last column.
    return Tile(zoom_level, min(x, grid_width - 1), y)


def find_finest_tile_range(bbox: BoundingBox, max_tile_count: int) -> TileRange:
    """Return the tiles that cover `bbox`, at the finest level that needs at most that many."""
    tile_ranges = (_find_tile_range(bbox, zoom_level) for zoom_level in reversed(ZOOM_LEVELS))
    return next(tiles for tiles in tile_ranges if tiles.tile_count <= max_tile_count)


def _find_tile_range(bbox: BoundingBox, zoom_level: int) -> TileRange:
    first = find_tile(Point(bbox.north, bbox.west), zoom_level)
    last = find_tile(Point(bbox.south, bbox.east), zoom_level)
    wrap_offset = 1 << zoom_level if bbox.west > bbox.east else 0
    return TileRange(zoom_level, first.x, last.x + wrap_offset, first.y, last.y)
