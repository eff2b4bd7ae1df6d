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
from core.pagination import NewestFirstPagination
from core.validation import validate_body, validate_query
from visits import serializers
from visits.parsers import PhotoUploadParser
from visits.photo_files import build_photo_response
from visits.selectors import build_manifest, list_own_photos, list_own_visits
from visits.services.photos import add_photo, delete_photo
from visits.services.ranking import reorder_visits
from visits.services.visits import VisitConflictError, delete_visit, save_visit


class RankPagination(NewestFirstPagination):
    page_size = 50
    ordering = ("rank",)


@extend_schema_view(get=extend_schema(parameters=[serializers.VisitQuerySerializer]))
class VisitListView(ListAPIView):
    permission_classes = [HasFullAccount]
    serializer_class = serializers.VisitSerializer
    pagination_class = RankPagination

    def get_queryset(self) -> QuerySet:
        query = validate_query(self.request, serializers.VisitQuerySerializer)
        return list_own_visits(user=get_request_user(self.request), **query)

    @extend_schema(
        request=serializers.VisitInputSerializer,
        responses={200: serializers.VisitSerializer, 409: serializers.VisitConflictSerializer},
    )
    def post(self, request: Request) -> Response:
        mutation = validate_body(request, serializers.VisitInputSerializer)
        try:
            result = save_visit(user=get_request_user(request), **mutation)
        except VisitConflictError as error:
            conflict = {**build_error_body(error), "visit": error.visit}
            return Response(serializers.VisitConflictSerializer(conflict).data, status=409)
        visit_data = serializers.VisitSerializer(result.visit).data
        return Response({**visit_data, "version": result.version})


class VisitView(APIView):
    permission_classes = [HasFullAccount]
    throttle_scope = "visit_deletions"

    @extend_schema(responses={204: None})
    def delete(self, request: Request, visit_id: UUID) -> Response:
        delete_visit(user=get_request_user(request), visit_id=visit_id)
        return Response(status=204)


class VisitManifestView(APIView):
    permission_classes = [HasFullAccount]

    @extend_schema(responses=serializers.VisitManifestSerializer)
    def get(self, request: Request) -> Response:
        manifest = build_manifest(user=get_request_user(request))
        return Response(serializers.VisitManifestSerializer(manifest).data)


class VisitOrderView(APIView):
    permission_classes = [HasFullAccount]

    @extend_schema(request=serializers.VisitOrderInputSerializer, responses={204: None})
    def put(self, request: Request) -> Response:
        order = validate_body(request, serializers.VisitOrderInputSerializer)
        reorder_visits(user=get_request_user(request), **order)
        return Response(status=204)


class PhotoUploadView(APIView):
    permission_classes = [HasFullAccount]
    parser_classes = [PhotoUploadParser]
    throttle_scope = "photo_uploads"

    @extend_schema(request=serializers.PhotoInputSerializer, responses=serializers.PhotoSerializer)
    def post(self, request: Request) -> Response:
        upload = validate_body(request, serializers.PhotoInputSerializer)
        photo = add_photo(user=get_request_user(request), **upload)
        return Response(serializers.PhotoSerializer(photo).data)


class PhotoView(APIView):
    permission_classes = [HasFullAccount]
    throttle_scope = "photos"

    @extend_schema(
        parameters=[serializers.PhotoQuerySerializer],
        responses={(200, "image/jpeg"): OpenApiTypes.BINARY},
    )
    def get(self, request: Request, photo_id: UUID) -> HttpResponse:
        query = validate_query(request, serializers.PhotoQuerySerializer)
        photo = get_object_or_404(list_own_photos(user=get_request_user(request)), id=photo_id)
        return build_photo_response(photo, **query)

    @extend_schema(responses={204: None})
    def delete(self, request: Request, photo_id: UUID) -> Response:
        delete_photo(user=get_request_user(request), photo_id=photo_id)
        return Response(status=204)
