from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from core.validation import validate_query
from geocoding.reverse import reverse_geocode
from geocoding.search.engine import search_index
from geocoding.serializers import (
    GeoResultListSerializer,
    PointInputSerializer,
    SearchQuerySerializer,
)
from geocoding.spatial import Point


class SearchView(APIView):
    throttle_scope = "search"

    @extend_schema(parameters=[SearchQuerySerializer], responses=GeoResultListSerializer)
    def get(self, request: Request) -> Response:
        query = validate_query(request, SearchQuerySerializer)
        center = Point(query["lat"], query["lng"]) if "lat" in query and "lng" in query else None
        results = search_index(text=query["q"], center=center)
        return Response(GeoResultListSerializer({"results": results}).data)


class ReverseView(APIView):
    throttle_scope = "search"

    @extend_schema(parameters=[PointInputSerializer], responses=GeoResultListSerializer)
    def get(self, request: Request) -> Response:
        results = reverse_geocode(Point(**validate_query(request, PointInputSerializer)))
        return Response(GeoResultListSerializer({"results": results}).data)
