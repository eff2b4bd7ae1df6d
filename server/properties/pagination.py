from typing import Any

from rest_framework.pagination import Cursor
from rest_framework.request import Request

from core.pagination import DefaultPagination


class OffsetCursorPagination(DefaultPagination):
    """Keeps the queryset's own order. A nearest-first index scan cannot resume from a key."""

    page_size = 20

    def paginate_queryset(self, queryset: Any, request: Request, view: Any = None) -> list[Any]:
        self.base_url = request.build_absolute_uri()
        cursor = self.decode_cursor(request)
        offset = cursor.offset if cursor else 0
        self.next_offset = offset + self.page_size
        rows = list(queryset[offset : self.next_offset + 1])
        self.has_next = len(rows) > self.page_size and self.next_offset < self.offset_cutoff
        return rows[: self.page_size]

    def get_next_link(self) -> str | None:
        if not self.has_next:
            return None
        return self.encode_cursor(Cursor(offset=self.next_offset, reverse=False, position=None))
