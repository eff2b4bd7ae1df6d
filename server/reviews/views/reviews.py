from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.generics import ListAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.authentication import get_request_user
from accounts.quotas import get_client_ip
from core.validation import validate_body, validate_query
from reviews.input_serializers import (
    NewReviewSerializer,
    OwnReviewQuerySerializer,
    ReviewContentSerializer,
    build_content,
)
from reviews.models import Review
from reviews.reads import record_read
from reviews.selectors import get_visible_review
from reviews.serializers import ReviewSerializer
from reviews.services import create_review, delete_review, update_review


def build_review_response(request: Request, review_id: UUID, status: int = 200) -> Response:
    review = get_visible_review(viewer=get_request_user(request), review_id=review_id)
    return Response(ReviewSerializer(review, context={"request": request}).data, status=status)


class ReviewCreateView(APIView):
    throttle_scope = "review"

    @extend_schema(request=NewReviewSerializer, responses={201: ReviewSerializer})
    def post(self, request: Request) -> Response:
        fields = validate_body(request, NewReviewSerializer)
        review = create_review(
            author=get_request_user(request),
            review_id=fields["id"],
            property_id=fields["property_id"],
            content=build_content(fields),
            client_ip=get_client_ip(request),
        )
        return build_review_response(request, review.id, status=201)


class ReviewDetailView(APIView):
    @extend_schema(responses=ReviewSerializer)
    def get(self, request: Request, review_id: UUID) -> Response:
        return build_review_response(request, review_id)

    @extend_schema(request=ReviewContentSerializer, responses=ReviewSerializer)
    def put(self, request: Request, review_id: UUID) -> Response:
        content = build_content(validate_body(request, ReviewContentSerializer))
        update_review(author=get_request_user(request), review_id=review_id, content=content)
        return build_review_response(request, review_id)

    @extend_schema(responses={204: None})
    def delete(self, request: Request, review_id: UUID) -> Response:
        delete_review(author=get_request_user(request), review_id=review_id)
        return Response(status=204)


class ReviewReadView(APIView):
    @extend_schema(request=None, responses={204: None})
    def post(self, request: Request, review_id: UUID) -> Response:
        reader = get_request_user(request)
        review = get_object_or_404(Review.objects.filter_visible(reader), id=review_id)
        record_read(review=review, reader_id=str(reader.id))
        return Response(status=204)


class PropertyReviewListView(ListAPIView):
    serializer_class = ReviewSerializer

    def get_queryset(self) -> QuerySet[Review]:
        return (
            Review.objects.filter_visible(get_request_user(self.request))
            .filter_published()
            .filter(property=self.kwargs["property_id"])
            .prefetch_details()
        )


@extend_schema(parameters=[OwnReviewQuerySerializer])
class OwnReviewListView(ListAPIView):
    serializer_class = ReviewSerializer

    def get_queryset(self) -> QuerySet[Review]:
        query = validate_query(self.request, OwnReviewQuerySerializer)
        author = get_request_user(self.request)
        return Review.objects.filter(author=author, **query).prefetch_details()
