from django.contrib import admin
from django.db.models import Model
from django.http import HttpRequest

from account_moderation.forms import StaffLoginForm
from account_moderation.services import reject_licence, set_agent_verified, set_user_suspended
from accounts.models import AgentProfile, User
from core.row_actions import RowAction, RowActionAdmin

STAFF_ACCESS_FIELDS = ("is_staff", "groups")
PROFILE_FIELDS = (
    "licence_number",
    "region",
    "brokerage",
    "verified",
    "is_licence_rejected",
    "render_row_actions",
)

admin.site.login_form = StaffLoginForm


@admin.register(User)
class UserAdmin(RowActionAdmin):
    list_display = readonly_fields = (
        "display_name",
        "email",
        "role",
        "is_active",
        "created_at",
        "render_row_actions",
    )
    fields = (*readonly_fields, *STAFF_ACCESS_FIELDS)
    filter_horizontal = ("groups",)
    list_filter = ("is_active", "role", "is_staff")
    search_fields = ("display_name", "email")
    ordering = ("-created_at",)
    row_actions = (
        RowAction(
            name="suspend",
            label="Suspend",
            run=lambda user: set_user_suspended(user=user, is_suspended=True),
            is_available=lambda user: user.is_active and not user.is_staff,
        ),
        RowAction(
            name="reinstate",
            label="Reinstate",
            run=lambda user: set_user_suspended(user=user, is_suspended=False),
            is_available=lambda user: not user.is_active,
        ),
    )

    def has_change_permission(self, request: HttpRequest, obj: Model | None = None) -> bool:
        # The form edits STAFF_ACCESS_FIELDS, with which a moderator could raise their own access.
        return request.user.is_superuser


@admin.register(AgentProfile)
class AgentProfileAdmin(RowActionAdmin):
    list_display = ("user__display_name", *PROFILE_FIELDS)
    fields = readonly_fields = ("user", *PROFILE_FIELDS)
    list_filter = ("verified", "is_licence_rejected", "region")
    list_select_related = ("user",)
    search_fields = ("user__display_name", "user__email", "licence_number", "brokerage")
    ordering = ("verified", "user__created_at")
    row_actions = (
        RowAction(
            name="verify",
            label="Verify",
            run=lambda profile: set_agent_verified(profile=profile, is_verified=True),
            is_available=lambda profile: not profile.verified,
        ),
        RowAction(
            name="reject",
            label="Reject",
            run=lambda profile: reject_licence(profile=profile),
            is_available=lambda profile: not profile.verified and not profile.is_licence_rejected,
        ),
        RowAction(
            name="unverify",
            label="Remove verification",
            run=lambda profile: set_agent_verified(profile=profile, is_verified=False),
            is_available=lambda profile: profile.verified,
        ),
    )
