from rest_framework import serializers

from listings.models import ClaimStatus


class AgentBylineSerializer(serializers.Serializer):
    """An agent, as named on a review or a listing."""

    id = serializers.UUIDField(source="user_id")
    display_name = serializers.CharField(source="user.display_name")
    brokerage = serializers.CharField()
    verified = serializers.BooleanField()


class ClaimSerializer(serializers.Serializer):
    """A claim, as only its agent sees it."""

    id = serializers.UUIDField()
    status = serializers.ChoiceField(ClaimStatus.choices)
    created_at = serializers.DateTimeField()


class PropertyListingSerializer(serializers.Serializer):
    listing_agent = AgentBylineSerializer(allow_null=True)
    own_claim = ClaimSerializer(allow_null=True)


class ClaimInputSerializer(serializers.Serializer):
    property_id = serializers.UUIDField()
