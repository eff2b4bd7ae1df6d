from rest_framework import serializers

from core.fields import SearchTextField
from listings.serializers import AgentBylineSerializer
from properties.serializers import PropertySerializer
from reviews.models import ReviewStatus


class AgentSerializer(AgentBylineSerializer):
    """A row of `list_agents`, as any user sees it."""

    licence_number = serializers.CharField()
    region = serializers.CharField()
    follower_count = serializers.IntegerField()
    review_count = serializers.IntegerField()


class AgentSearchSerializer(serializers.Serializer):
    q = SearchTextField(default="")


class DirectoryQuerySerializer(AgentSearchSerializer):
    only_followed = serializers.BooleanField(default=False)


class AgentSuggestionsSerializer(serializers.Serializer):
    results = AgentSerializer(many=True)


class FollowInputSerializer(serializers.Serializer):
    agent_id = serializers.UUIDField()


class FollowsSerializer(serializers.Serializer):
    """The agents that the caller follows."""

    agent_ids = serializers.ListField(child=serializers.UUIDField())


class DailyReadsSerializer(serializers.Serializer):
    day = serializers.DateField()
    read_count = serializers.IntegerField()


class AgentStatsSerializer(serializers.Serializer):
    total_read_count = serializers.IntegerField()
    follower_count = serializers.IntegerField()
    daily_reads = DailyReadsSerializer(many=True)


class ReviewStatsSerializer(serializers.Serializer):
    """A review's read count, as only its author sees it."""

    id = serializers.UUIDField()
    property = PropertySerializer()
    read_count = serializers.IntegerField()
    status = serializers.ChoiceField(ReviewStatus.choices)
    created_at = serializers.DateTimeField()
