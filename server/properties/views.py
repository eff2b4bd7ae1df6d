from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework.generics import ListAPIView, RetrieveAPIView
from rest_framework.renderers import JSONRenderer
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from core.validation import validate_body, validate_query
from geocoding.serializers import PointInputSerializer
from geocoding.spatial import Point
from properties.map_content import get_map_content
from properties.models import Property
from properties.pagination import OffsetCursorPagination
from properties.selectors import find_duplicate_properties, list_nearby_properties
from properties.serializers import (
    DuplicatePropertyListSerializer,
    MapContentSerializer,
    MapQuerySerializer,
    NearbyQuerySerializer,
    PropertyDetailSerializer,
    PropertyInputSerializer,
    PropertySerializer,
)
from properties.services import get_or_create_property


class PropertyCollectionView(APIView):
    @extend_schema(
        operation_id="properties_map",
        parameters=[MapQuerySerializer],
        responses=MapContentSerializer,
    )
    def get(self, request: Request) -> Response:
        query = validate_query(request, MapQuerySerializer)
        # The content already has camelCase keys.
        request.accepted_renderer = JSONRenderer()
        return Response(get_map_content(query["bbox"]))

    @extend_schema(request=PropertyInputSerializer, responses=PropertySerializer)
    def post(self, request: Request) -> Response:
        """Answers 200 for a new and an existing property alike, so neither can be told apart."""
        fields = validate_body(request, PropertyInputSerializer)
        saved_property = get_or_create_property(user=get_request_user(request), **fields)
        return Response(PropertySerializer(saved_property).data)


class PropertyDetailView(RetrieveAPIView):
    """A property holds nothing private, so knowing its random id is enough to read it."""

    queryset = Property.objects.all()
    serializer_class = PropertyDetailSerializer
    lookup_url_kwarg = "property_id"


@extend_schema(parameters=[NearbyQuerySerializer])
class NearbyPropertyListView(ListAPIView):
    serializer_class = PropertySerializer
    pagination_class = OffsetCursorPagination

    def get_queryset(self) -> QuerySet[Property]:
        query = validate_query(self.request, NearbyQuerySerializer)
        center = Point(query["lat"], query["lng"])
        return list_nearby_properties(center=center, order=query["order"])


class DuplicatePropertyListView(APIView):
    @extend_schema(parameters=[PointInputSerializer], responses=DuplicatePropertyListSerializer)
    def get(self, request: Request) -> Response:
        point = Point(**validate_query(request, PointInputSerializer))
        duplicates = find_duplicate_properties(viewer=get_request_user(request), point=point)
        return Response(DuplicatePropertyListSerializer({"results": duplicates}).data)
