import uuid
from typing import Any, ClassVar

from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.contrib.auth.models import PermissionsMixin
from django.db import models
from django.db.models import Q
from django.db.models.functions import Lower
from django.utils import timezone


class Role(models.TextChoices):
    BUYER = "buyer"
    AGENT = "agent"
    GUEST = "guest"


class UserManager(BaseUserManager["User"]):
    def get_by_natural_key(self, username: str | None) -> "User":
        return self.get(email=(username or "").lower())

    def list_partner_ids(self, user_id: uuid.UUID) -> list[uuid.UUID]:
        """Return the id of the partner of `user_id` as a list, which is empty without a partner."""
        return list(self.filter(partnership__partner=user_id).values_list("id", flat=True))

    def create_superuser(self, email: str, password: str, **fields: Any) -> "User":
        user = self.model(
            email=email.lower(), role=Role.BUYER, is_staff=True, is_superuser=True, **fields
        )
        user.set_password(password)
        user.save()
        return user


class User(AbstractBaseUser, PermissionsMixin):
    """A full account or a guest. `role` only selects the app's tabs and grants nothing."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    email = models.EmailField(unique=True, null=True, blank=True)
    display_name = models.CharField(max_length=60)
    role = models.CharField(max_length=5, choices=Role)
    wants_notification_mail = models.BooleanField(default=True)
    is_active = models.BooleanField(default=True)
    is_staff = models.BooleanField(default=False)
    created_at = models.DateTimeField(default=timezone.now, editable=False)

    objects: ClassVar[UserManager] = UserManager()

    USERNAME_FIELD = "email"
    REQUIRED_FIELDS = ["display_name"]

    class Meta:
        constraints = [
            models.CheckConstraint(
                name="user_email_is_lowercase", condition=Q(email=Lower("email"))
            ),
            models.CheckConstraint(
                name="user_is_guest_or_has_email",
                condition=Q(role=Role.GUEST) ^ Q(email__isnull=False),
            ),
        ]
        indexes = [
            models.Index(name="suspended_users", fields=["id"], condition=Q(is_active=False))
        ]

    def __str__(self) -> str:
        return self.display_name

    @property
    def is_guest(self) -> bool:
        """The API's `isAnonymous`. Django reserves `is_anonymous` for a request with no user."""
        return self.role == Role.GUEST

    @property
    def is_agent(self) -> bool:
        return hasattr(self, "agent_profile")

    @property
    def is_verified_agent(self) -> bool:
        return self.is_agent and self.agent_profile.verified


class AgentProfile(models.Model):
    """Gives `user` the agent role. `region` is a two-letter state code."""

    user = models.OneToOneField(
        User, primary_key=True, on_delete=models.CASCADE, related_name="agent_profile"
    )
    licence_number = models.CharField(max_length=30)
    brokerage = models.CharField(max_length=80)
    region = models.CharField(max_length=2)
    verified = models.BooleanField(default=False)
    is_licence_rejected = models.BooleanField(default=False, db_default=False)
    accepts_requests = models.BooleanField(default=True)
    follower_count = models.PositiveIntegerField(default=0)

    def __str__(self) -> str:
        return f"{self.user} ({self.licence_number})"


class DeviceSession(models.Model):
    """One signed-in device. Its tokens are valid only while this row exists."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="device_sessions")
    last_used_at = models.DateTimeField(default=timezone.now)

    def __str__(self) -> str:
        return str(self.id)


class CodePurpose(models.TextChoices):
    REGISTRATION = "registration"
    PASSWORD_RESET = "password_reset"  # noqa: S105
    ACCOUNT_DELETION = "account_deletion"


class VerificationCode(models.Model):
    """The latest six-digit code for one address and purpose. Both are stored as keyed hashes."""

    email_hash = models.CharField(max_length=64)
    purpose = models.CharField(max_length=20, choices=CodePurpose)
    code_hash = models.CharField(max_length=64)
    failure_count = models.PositiveSmallIntegerField(default=0)
    expires_at = models.DateTimeField()

    class Meta:
        constraints = [
            models.UniqueConstraint(
                name="one_code_per_email_and_purpose", fields=["email_hash", "purpose"]
            )
        ]

    def __str__(self) -> str:
        return f"{self.purpose} code"


class QuotaUsage(models.Model):
    """One use of a daily quota. `subject_hash` is a keyed hash of whoever or whatever used it."""

    quota_name = models.CharField(max_length=40)
    subject_hash = models.CharField(max_length=64)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        indexes = [models.Index(name="quota_usage_by_subject", fields=["subject_hash"])]

    def __str__(self) -> str:
        return self.quota_name
