from typing import Any

from django.contrib.auth.password_validation import validate_password
from django.core.exceptions import ValidationError as DjangoValidationError
from rest_framework import serializers

from accounts.fields import DisplayNameField, EmailAddressField, PasswordField, SingleLineField
from accounts.models import CodePurpose, Role, User
from accounts.regions import REGION_CODES

FULL_ACCOUNT_ROLES = [Role.BUYER.value, Role.AGENT.value]


class AgentProfileSerializer(serializers.Serializer):
    licence_number = serializers.CharField()
    brokerage = serializers.CharField()
    region = serializers.CharField()
    verified = serializers.BooleanField()
    is_licence_rejected = serializers.BooleanField()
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


class ContactSerializer(serializers.Serializer):
    email = serializers.CharField()


class CodeInputSerializer(serializers.Serializer):
    email = EmailAddressField()
    purpose = serializers.ChoiceField(
        [CodePurpose.REGISTRATION.value, CodePurpose.PASSWORD_RESET.value]
    )


class LoginInputSerializer(serializers.Serializer):
    email = EmailAddressField()
    password = PasswordField()


class NewPasswordInputSerializer(LoginInputSerializer):
    """Validates the password before any service runs, so a weak one does not use up the code."""

    code = serializers.RegexField(r"^[0-9]{6}$")

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        try:
            validate_password(attrs["password"], User(email=attrs["email"]))
        except DjangoValidationError as error:
            raise DjangoValidationError({"password": error}) from error
        return attrs


class AgentProfileInputSerializer(serializers.Serializer):
    licence_number = SingleLineField(max_length=30)
    brokerage = SingleLineField(max_length=80)
    region = serializers.ChoiceField(REGION_CODES)


class RegistrationInputSerializer(NewPasswordInputSerializer):
    display_name = DisplayNameField()
    role = serializers.ChoiceField(FULL_ACCOUNT_ROLES)
    agent_profile = AgentProfileInputSerializer(required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["role"] == Role.AGENT and "agent_profile" not in attrs:
            raise serializers.ValidationError(
                {"agent_profile": "role=agent requires agent_profile."}, "required"
            )
        return super().validate(attrs)


class AgentProfileChangesSerializer(serializers.Serializer):
    licence_number = SingleLineField(max_length=30, required=False)
    brokerage = SingleLineField(max_length=80, required=False)
    region = serializers.ChoiceField(REGION_CODES, required=False)
    accepts_requests = serializers.BooleanField(required=False)


class AccountChangesSerializer(serializers.Serializer):
    display_name = DisplayNameField(required=False)
    role = serializers.ChoiceField(FULL_ACCOUNT_ROLES, required=False)
    wants_notification_mail = serializers.BooleanField(required=False)
    agent_profile = AgentProfileChangesSerializer(required=False)
