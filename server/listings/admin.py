from django.contrib import admin

from core.row_actions import RowAction, RowActionAdmin
from listings.models import ClaimStatus, ListingClaim
from listings.services import approve_claim, reject_claim


@admin.register(ListingClaim)
class ListingClaimAdmin(RowActionAdmin):
    list_display = fields = readonly_fields = (
        "property",
        "format_locality",
        "agent",
        "format_licence",
        "status",
        "created_at",
        "render_row_actions",
    )
    list_filter = ("status",)
    list_select_related = ("property", "agent__agent_profile")
    search_fields = ("property__address", "agent__display_name", "agent__email")
    ordering = ("-created_at",)
    row_actions = (
        RowAction(
            name="approve",
            label="Approve",
            run=lambda claim: approve_claim(claim=claim),
            is_available=lambda claim: claim.status == ClaimStatus.PENDING,
        ),
        RowAction(
            name="reject",
            label="Reject",
            run=lambda claim: reject_claim(claim=claim),
            is_available=lambda claim: claim.status in {ClaimStatus.PENDING, ClaimStatus.APPROVED},
        ),
    )

    @admin.display(description="City")
    def format_locality(self, claim: ListingClaim) -> str:
        return claim.property.format_locality()

    @admin.display(description="License")
    def format_licence(self, claim: ListingClaim) -> str:
        profile = claim.agent.agent_profile
        return f"{profile.licence_number} ({profile.region}), {profile.brokerage}"
