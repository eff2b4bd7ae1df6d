from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework.generics import ListAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from accounts.permissions import HasFullAccount
from core.validation import validate_body
from moderation.models import AuthorBlock
from moderation.serializers import AuthorBlockSerializer, ReviewReportSerializer
from moderation.services import block_author, delete_block, report_review


class ReviewReportView(APIView):
    permission_classes = [HasFullAccount]
    throttle_scope = "report"

    @extend_schema(request=ReviewReportSerializer, responses={204: None})
    def post(self, request: Request, review_id: UUID) -> Response:
        report_review(
            reporter=get_request_user(request),
            review_id=review_id,
            **validate_body(request, ReviewReportSerializer),
        )
        return Response(status=204)


class ReviewBlockView(APIView):
    @extend_schema(request=None, responses={204: None})
    def post(self, request: Request, review_id: UUID) -> Response:
        block_author(blocker=get_request_user(request), review_id=review_id)
        return Response(status=204)


class BlockListView(ListAPIView):
    serializer_class = AuthorBlockSerializer

    def get_queryset(self) -> QuerySet[AuthorBlock]:
        return get_request_user(self.request).blocks.select_related("author")


class BlockDetailView(APIView):
    @extend_schema(responses={204: None})
    def delete(self, request: Request, block_id: UUID) -> Response:
        delete_block(blocker=get_request_user(request), block_id=block_id)
        return Response(status=204)
