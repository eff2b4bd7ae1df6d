from typing import Any

from rest_framework import serializers

from accounts.authentication import get_request_user
from accounts.models import Role, User
from core.scores import MAX_SCORE, MIN_SCORE
from listings.serializers import AgentBylineSerializer, ClaimSerializer
from properties.serializers import PropertySerializer
from reviews.models import Concern, Review, ReviewStatus


class ViewerSerializer(serializers.Serializer):
    def get_viewer(self) -> User:
        return get_request_user(self.context["request"])


class ReviewScoresSerializer(serializers.Serializer):
    layout = serializers.IntegerField(min_value=MIN_SCORE, max_value=MAX_SCORE)
    condition = serializers.IntegerField(min_value=MIN_SCORE, max_value=MAX_SCORE)
    light = serializers.IntegerField(min_value=MIN_SCORE, max_value=MAX_SCORE)
    location = serializers.IntegerField(min_value=MIN_SCORE, max_value=MAX_SCORE)
    value = serializers.IntegerField(min_value=MIN_SCORE, max_value=MAX_SCORE)


class ReviewAuthorSerializer(serializers.Serializer):
    """The author of a review. Only an agent's user id is public."""

    display_name = serializers.CharField()
    is_guest = serializers.BooleanField()
    is_deleted = serializers.BooleanField()
    is_listing_agent = serializers.BooleanField()
    agent = AgentBylineSerializer(allow_null=True)

    def get_attribute(self, review: Review) -> dict[str, Any]:
        return {
            "display_name": review.get_author_name(),
            "is_guest": review.author is not None and review.author.is_guest,
            "is_deleted": review.author is None,
            "is_listing_agent": review.is_by_listing_agent(),
            "agent": review.get_author_profile(),
        }


class ConcernSerializer(ViewerSerializer):
    id = serializers.UUIDField()
    text = serializers.CharField()
    answer = serializers.CharField(allow_null=True)
    answered_by = serializers.SerializerMethodField()
    answered_at = serializers.DateTimeField(allow_null=True)
    can_answer = serializers.SerializerMethodField()

    def get_answered_by(self, concern: Concern) -> str | None:
        return concern.get_answerer_name()

    def get_can_answer(self, concern: Concern) -> bool:
        viewer = self.get_viewer()
        return (
            concern.review.listing_agent_id == viewer.id
            and viewer.is_verified_agent
            and concern.accepts_answer_from(viewer)
        )


class ReviewSerializer(ViewerSerializer):
    """A review, as any reader sees it. `readCount` is null except for its author."""

    id = serializers.UUIDField()
    property = PropertySerializer()
    author = ReviewAuthorSerializer()
    author_role = serializers.ChoiceField(Role.choices)
    scores = ReviewScoresSerializer()
    computed_score = serializers.FloatField()
    positives = serializers.ListField(child=serializers.CharField())
    concerns = ConcernSerializer(many=True)
    body = serializers.CharField()
    read_count = serializers.SerializerMethodField()
    is_own = serializers.SerializerMethodField()
    status = serializers.ChoiceField(ReviewStatus.choices)
    is_removed = serializers.BooleanField()
    created_at = serializers.DateTimeField()
    edited_at = serializers.DateTimeField(allow_null=True)

    def get_read_count(self, review: Review) -> int | None:
        return review.read_count if self.get_is_own(review) else None

    def get_is_own(self, review: Review) -> bool:
        return review.author_id == self.get_viewer().id


class ListingSerializer(ClaimSerializer):
    """A claim with its property, as only its agent sees it."""

    property = PropertySerializer()
    unanswered_count = serializers.IntegerField()


class UnansweredConcernSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    text = serializers.CharField()
    review_id = serializers.UUIDField()
    author_name = serializers.CharField(source="review.get_author_name")
    property = PropertySerializer(source="review.property")
    created_at = serializers.DateTimeField()
