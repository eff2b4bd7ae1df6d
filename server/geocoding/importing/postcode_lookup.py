import math
from collections import defaultdict
from functools import lru_cache
from itertools import product
from typing import NamedTuple

from geocoding.models import Postcode

CELL_DEGREES = 0.5
# Larger than any ZIP code area, so that only a wrong code or wrong coordinates exceed it.
MAX_POSTCODE_OFFSET_DEGREES = 5
NEAREST_CACHE_SIZE = 50_000


class PostcodeArea(NamedTuple):
    code: str
    city: str
    region: str
    lat: float
    lng: float
    has_street_delivery: bool


class PostcodeLookup:
    """Holds all ZIP codes in memory, because a query for each row would dominate an import."""

    def __init__(self) -> None:
        rows = Postcode.objects.order_by("code").values_list(*PostcodeArea._fields)
        self._areas_by_code = {row[0]: PostcodeArea(*row) for row in rows}
        self._areas_by_cell = defaultdict(list)
        for area in self._areas_by_code.values():
            if area.has_street_delivery:
                self._areas_by_cell[_get_cell(area.lat, area.lng)].append(area)
        self._find_nearest_cached = lru_cache(NEAREST_CACHE_SIZE)(self._find_nearest)

    def find_area(self, code: str, lat: float, lng: float) -> PostcodeArea | None:
        """Return the area with `code` if the point can be in it, else the nearest one."""
        area = self._areas_by_code.get(code)
        if area and math.hypot(area.lat - lat, area.lng - lng) < MAX_POSTCODE_OFFSET_DEGREES:
            return area
        return self._find_nearest_cached(round(lat, 2), round(lng, 2))

    def _find_nearest(self, lat: float, lng: float) -> PostcodeArea | None:
        row, column = _get_cell(lat, lng)
        cells = product(range(row - 1, row + 2), range(column - 1, column + 2))
        lng_scale = math.cos(math.radians(lat))
        return min(
            (area for cell in cells for area in self._areas_by_cell.get(cell, ())),
            key=lambda area: math.hypot(area.lat - lat, (area.lng - lng) * lng_scale),
            default=None,
        )


def _get_cell(lat: float, lng: float) -> tuple[int, int]:
    return math.floor(lat / CELL_DEGREES), math.floor(lng / CELL_DEGREES)
