from uuid import UUID

from django.db.models import QuerySet
from django.http import HttpResponse
from django.shortcuts import get_object_or_404
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.generics import ListAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from accounts.permissions import HasFullAccount
from core.exception_handler import build_error_body
from core.pagination import DefaultPagination
from core.validation import validate_body, validate_query
from visits.models import Visit
from visits.parsers import PhotoUploadParser
from visits.photo_files import build_photo_response
from visits.selectors import build_manifest, list_own_photos, list_own_visits
from visits.serializers import (
    PhotoInputSerializer,
    PhotoQuerySerializer,
    PhotoSerializer,
    VisitConflictSerializer,
    VisitInputSerializer,
    VisitManifestSerializer,
    VisitOrderInputSerializer,
    VisitQuerySerializer,
    VisitSerializer,
)
from visits.services.photos import add_photo, delete_photo
from visits.services.ranking import reorder_visits
from visits.services.visits import VisitConflictError, delete_visit, save_visit


class RankPagination(DefaultPagination):
    page_size = 50
    ordering = ("rank",)


@extend_schema_view(get=extend_schema(parameters=[VisitQuerySerializer]))
class VisitListView(ListAPIView):
    permission_classes = [HasFullAccount]
    serializer_class = VisitSerializer
    pagination_class = RankPagination

    def get_queryset(self) -> QuerySet[Visit]:
        query = validate_query(self.request, VisitQuerySerializer)
        return list_own_visits(user=get_request_user(self.request), **query)

    @extend_schema(
        request=VisitInputSerializer,
        responses={200: VisitSerializer, 409: VisitConflictSerializer},
    )
    def post(self, request: Request) -> Response:
        fields = validate_body(request, VisitInputSerializer)
        try:
            result = save_visit(user=get_request_user(request), **fields)
        except VisitConflictError as error:
            conflict = {**build_error_body(error), "visit": error.visit}
            return Response(VisitConflictSerializer(conflict).data, status=409)
        visit_data = VisitSerializer(result.visit).data
        return Response({**visit_data, "version": result.version})


class VisitDetailView(APIView):
    permission_classes = [HasFullAccount]
    throttle_scope = "visit_deletion"

    @extend_schema(responses={204: None})
    def delete(self, request: Request, visit_id: UUID) -> Response:
        delete_visit(user=get_request_user(request), visit_id=visit_id)
        return Response(status=204)


class VisitManifestView(APIView):
    permission_classes = [HasFullAccount]

    @extend_schema(responses=VisitManifestSerializer)
    def get(self, request: Request) -> Response:
        manifest = build_manifest(user=get_request_user(request))
        return Response(VisitManifestSerializer(manifest).data)


class VisitOrderView(APIView):
    permission_classes = [HasFullAccount]

    @extend_schema(request=VisitOrderInputSerializer, responses={204: None})
    def put(self, request: Request) -> Response:
        fields = validate_body(request, VisitOrderInputSerializer)
        reorder_visits(user=get_request_user(request), **fields)
        return Response(status=204)


class PhotoUploadView(APIView):
    permission_classes = [HasFullAccount]
    parser_classes = [PhotoUploadParser]
    throttle_scope = "photo_upload"

    @extend_schema(request=PhotoInputSerializer, responses=PhotoSerializer)
    def post(self, request: Request) -> Response:
        fields = validate_body(request, PhotoInputSerializer)
        photo = add_photo(user=get_request_user(request), **fields)
        return Response(PhotoSerializer(photo).data)


class PhotoDetailView(APIView):
    permission_classes = [HasFullAccount]
    throttle_scope = "photo"

    @extend_schema(
        parameters=[PhotoQuerySerializer],
        responses={(200, "image/jpeg"): OpenApiTypes.BINARY},
    )
    def get(self, request: Request, photo_id: UUID) -> HttpResponse:
        query = validate_query(request, PhotoQuerySerializer)
        photo = get_object_or_404(list_own_photos(user=get_request_user(request)), id=photo_id)
        return build_photo_response(photo, **query)

    @extend_schema(responses={204: None})
    def delete(self, request: Request, photo_id: UUID) -> Response:
        delete_photo(user=get_request_user(request), photo_id=photo_id)
        return Response(status=204)
