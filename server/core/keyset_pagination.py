from typing import Any

from django.core.signing import BadSignature, Signer
from django.db.models import Q, QuerySet
from rest_framework.exceptions import NotFound
from rest_framework.request import Request
from rest_framework.response import Response

from core.pagination import DefaultPagination


class KeysetPagination(DefaultPagination):
    """Pages by all fields of `ordering`, which must be descending and unique together.

    DRF's cursor holds only the first field and an offset, so it skips or repeats rows when that
    field has many ties. This cursor holds the last row's ordering values and nothing else.
    """

    def paginate_queryset(self, queryset: Any, request: Request, view: Any = None) -> list[Any]:
        if cursor := request.query_params.get(self.cursor_query_param):
            queryset = queryset.filter(self._build_cursor_filter(cursor))
        rows = self.fetch_rows(queryset.order_by(*self.ordering), request, self.page_size + 1)
        page = rows[: self.page_size]
        self.next_cursor = self._build_cursor(page[-1]) if len(rows) > len(page) else None
        return page

    def fetch_rows(self, queryset: QuerySet[Any], request: Request, limit: int) -> list[Any]:
        return list(queryset[:limit])

    def get_paginated_response(self, data: Any) -> Response:
        return Response({"results": data, "next": self.next_cursor})

    @property
    def _field_names(self) -> list[str]:
        return [name.removeprefix("-") for name in self.ordering]

    @property
    def _signer(self) -> Signer:
        return Signer(salt=type(self).__name__)

    def _build_cursor(self, last_row: Any) -> str:
        values = [str(getattr(last_row, name)) for name in self._field_names]
        return self._signer.sign_object(values)

    def _build_cursor_filter(self, cursor: str) -> Q:
        try:
            values = self._signer.unsign_object(cursor)
        except BadSignature as error:
            raise NotFound(self.invalid_cursor_message) from error

        *leading_keys, (last_name, last_value) = zip(self._field_names, values, strict=True)
        condition = Q(**{f"{last_name}__lt": last_value})
        for name, value in reversed(leading_keys):
            # Unlike `a < x OR (a = x AND …)`, this form gives an index scan its starting point.
            condition = Q(**{f"{name}__lte": value}) & (Q(**{f"{name}__lt": value}) | condition)
        return condition
