from typing import Any

from rest_framework import serializers

from sharing.models import ShareLink, TargetType

MIN_SHORTLIST_SIZE = 2
MAX_SHORTLIST_SIZE = 20


class ShareLinkInputSerializer(serializers.Serializer):
    """A shortlist takes `visitIds`. Every other `targetType` takes `targetId`."""

    target_type = serializers.ChoiceField(TargetType.choices)
    target_id = serializers.UUIDField(required=False)
    visit_ids = serializers.ListField(
        child=serializers.UUIDField(),
        required=False,
        min_length=MIN_SHORTLIST_SIZE,
        max_length=MAX_SHORTLIST_SIZE,
    )
    shows_photos_and_scores = serializers.BooleanField(required=False)
    shows_listing_attributes = serializers.BooleanField(required=False)
    shows_notes = serializers.BooleanField(required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["target_type"] == TargetType.SHORTLIST:
            required_field, ignored_field = "visit_ids", "target_id"
        else:
            required_field, ignored_field = "target_id", "visit_ids"
        if required_field not in attrs:
            message = f"This field is required when targetType is {attrs['target_type']}."
            raise serializers.ValidationError({required_field: message}, code="required")
        attrs.pop(ignored_field, None)
        return attrs


class ShareLinkQuerySerializer(serializers.Serializer):
    target_type = serializers.ChoiceField(TargetType.choices, required=False)
    target_id = serializers.UUIDField(required=False, help_text="Applies only with targetType.")


class ShareLinkSerializer(serializers.Serializer):
    """A link as its creator sees it."""

    token = serializers.CharField()
    url = serializers.CharField(source="build_url")
    target_type = serializers.ChoiceField(TargetType.choices)
    title = serializers.SerializerMethodField()
    shows_photos_and_scores = serializers.BooleanField()
    shows_listing_attributes = serializers.BooleanField()
    shows_notes = serializers.BooleanField()
    created_at = serializers.DateTimeField()
    expires_at = serializers.DateTimeField(allow_null=True)

    def get_title(self, link: ShareLink) -> str:
        if link.claim:
            return str(link.claim.property)
        if link.review:
            return str(link.review.property)
        if link.property or link.agent:
            return str(link.property or link.agent)
        top_visit, *other_visits = sorted(link.visits.all(), key=lambda visit: visit.rank)
        if other_visits:
            return f"{top_visit.property} and {len(other_visits)} more"
        return str(top_visit.property)
