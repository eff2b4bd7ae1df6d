from typing import Any

from rest_framework import serializers

from reviews.content import ReviewContent
from reviews.models import (
    MAX_ANSWER_LENGTH,
    MAX_BODY_LENGTH,
    MAX_ITEM_COUNT,
    MAX_ITEM_LENGTH,
    MIN_BODY_LENGTH,
)
from reviews.serializers import ReviewScoresSerializer


class ConcernInputSerializer(serializers.Serializer):
    text = serializers.CharField(max_length=MAX_ITEM_LENGTH)


class ReviewContentSerializer(serializers.Serializer):
    scores = ReviewScoresSerializer()
    positives = serializers.ListField(
        child=serializers.CharField(max_length=MAX_ITEM_LENGTH), max_length=MAX_ITEM_COUNT
    )
    concerns = serializers.ListField(child=ConcernInputSerializer(), max_length=MAX_ITEM_COUNT)
    body = serializers.CharField(min_length=MIN_BODY_LENGTH, max_length=MAX_BODY_LENGTH)


class NewReviewSerializer(ReviewContentSerializer):
    id = serializers.UUIDField()
    property_id = serializers.UUIDField()


class OwnReviewQuerySerializer(serializers.Serializer):
    property_id = serializers.UUIDField(required=False)


class ConcernAnswerSerializer(serializers.Serializer):
    answer = serializers.CharField(max_length=MAX_ANSWER_LENGTH)


def build_content(fields: dict[str, Any]) -> ReviewContent:
    """Convert `fields`, as validated by ReviewContentSerializer."""
    return ReviewContent(
        scores=fields["scores"],
        body=fields["body"],
        positives=fields["positives"],
        concern_texts=[concern["text"] for concern in fields["concerns"]],
    )
