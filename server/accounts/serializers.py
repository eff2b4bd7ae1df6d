from rest_framework import serializers

from accounts.models import Role


class AgentProfileSerializer(serializers.Serializer):
    licence_number = serializers.CharField()
    brokerage = serializers.CharField()
    region = serializers.CharField()
    verified = serializers.BooleanField()
    accepts_requests = serializers.BooleanField()
    follower_count = serializers.IntegerField()


class AccountSerializer(serializers.Serializer):
    """A user, as only that user sees it."""

    id = serializers.UUIDField()
    email = serializers.CharField(allow_null=True)
    display_name = serializers.CharField()
    role = serializers.ChoiceField(Role.choices)
    is_anonymous = serializers.BooleanField(source="is_guest")
    wants_notification_mail = serializers.BooleanField()
    agent_profile = AgentProfileSerializer(allow_null=True)
    created_at = serializers.DateTimeField()


class CredentialsSerializer(serializers.Serializer):
    access = serializers.CharField()
    refresh = serializers.CharField()
    user = AccountSerializer()


class RefreshTokenSerializer(serializers.Serializer):
    refresh = serializers.CharField()


class AccessTokenSerializer(serializers.Serializer):
    access = serializers.CharField()
