from rest_framework import serializers


class FollowInputSerializer(serializers.Serializer):
    agent_id = serializers.UUIDField()


class FollowsSerializer(serializers.Serializer):
    """The agents that the caller follows."""

    agent_ids = serializers.ListField(child=serializers.UUIDField())
