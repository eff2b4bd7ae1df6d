from rest_framework import serializers

from agents.serializers import AgentSearchSerializer
from listings.serializers import AgentBylineSerializer
from opinion_requests.models import MAX_TEXT_LENGTH, RequestStatus
from properties.serializers import PropertySerializer


class AnonymousRequestSerializer(serializers.Serializer):
    """The fields that both sides see. None of them may identify the buyer or a time of day."""

    id = serializers.UUIDField()
    property = PropertySerializer()
    question = serializers.CharField()
    answer = serializers.CharField(allow_null=True)
    status = serializers.ChoiceField(RequestStatus.choices, source="get_current_status")
    is_direct = serializers.BooleanField()


class ReceivedRequestSerializer(AnonymousRequestSerializer):
    """A request, as an agent sees it. `createdOn` is a UTC date."""

    created_on = serializers.DateField()


class SentRequestSerializer(AnonymousRequestSerializer):
    """A request, as only its buyer sees it."""

    agent = AgentBylineSerializer(allow_null=True)
    has_unread_reply = serializers.BooleanField()
    created_at = serializers.DateTimeField()
    answered_at = serializers.DateTimeField(allow_null=True)


class QuestionInputSerializer(serializers.Serializer):
    property_id = serializers.UUIDField()
    agent_id = serializers.UUIDField(allow_null=True, default=None)
    question = serializers.CharField(max_length=MAX_TEXT_LENGTH)


class OpinionInputSerializer(serializers.Serializer):
    answer = serializers.CharField(max_length=MAX_TEXT_LENGTH)


class InboxQuerySerializer(serializers.Serializer):
    status = serializers.ChoiceField(
        [RequestStatus.OPEN.value, RequestStatus.ANSWERED.value], default=RequestStatus.OPEN.value
    )


class RequestOptionsQuerySerializer(serializers.Serializer):
    property_id = serializers.UUIDField()


class AvailableAgentQuerySerializer(RequestOptionsQuerySerializer, AgentSearchSerializer):
    pass


class RequestOptionsSerializer(serializers.Serializer):
    """What would stop the caller from sending a request about a property."""

    open_request_id = serializers.UUIDField(allow_null=True)
    has_available_agent = serializers.BooleanField()


class RequestCountsSerializer(serializers.Serializer):
    unread_reply_count = serializers.IntegerField()
    open_received_count = serializers.IntegerField()
