from typing import Any

from rest_framework import serializers

from core.scores import SCORE_CATEGORIES
from properties.serializers import PropertySerializer
from visits.models import Visit, VisitStatus
from visits.serializers import ListingAttributesSerializer, PhotoSerializer, VisitScoresSerializer


class PartnerSerializer(serializers.Serializer):
    display_name = serializers.CharField()


class PartnerInvitationSerializer(serializers.Serializer):
    code = serializers.CharField()
    expires_at = serializers.DateTimeField()


class PartnershipSerializer(serializers.Serializer):
    partner = PartnerSerializer(allow_null=True)
    invitation = PartnerInvitationSerializer(allow_null=True)


class PartnerVisitSerializer(serializers.Serializer):
    """A visit as its owner's partner sees it. It has no rank, which would hint at hidden scores."""

    id = serializers.UUIDField()
    property = PropertySerializer()
    visited_on = serializers.DateField()
    note = serializers.CharField()
    is_score_hidden = serializers.BooleanField()
    scores = VisitScoresSerializer()
    computed_score = serializers.FloatField(allow_null=True)
    status = serializers.ChoiceField(VisitStatus.choices)
    listing_attributes = ListingAttributesSerializer()
    photos = PhotoSerializer(many=True)
    cover_photo_id = serializers.UUIDField(allow_null=True)

    def to_representation(self, instance: Visit) -> dict[str, Any]:
        data = super().to_representation(instance)
        if data["is_score_hidden"]:
            data.update(scores=dict.fromkeys(SCORE_CATEGORIES), computed_score=None)
        return data


class InvitationCodeSerializer(serializers.Serializer):
    code = serializers.CharField(max_length=40)


class ScoreRevealSerializer(serializers.Serializer):
    property_id = serializers.UUIDField()
