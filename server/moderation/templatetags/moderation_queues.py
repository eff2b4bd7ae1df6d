from dataclasses import dataclass
from typing import Any

from django import template
from django.db.models import QuerySet
from django.urls import reverse

from accounts.models import AgentProfile, User
from listings.models import ClaimStatus, ListingClaim
from moderation.selectors import filter_undecided_reviews
from reviews.models import Review

register = template.Library()


@dataclass(frozen=True, kw_only=True)
class Queue:
    title: str
    rows: QuerySet[Any]
    url: str
    permission: str


@register.simple_tag
def list_queues(user: User) -> list[Queue]:
    """Return the queues on which `user` may act."""
    queues = [
        Queue(
            title="Agents to verify",
            rows=AgentProfile.objects.filter(verified=False, is_licence_rejected=False),
            url=reverse(
                "admin:accounts_agentprofile_changelist",
                query={"verified__exact": 0, "is_licence_rejected__exact": 0},
            ),
            permission="accounts.change_agentprofile",
        ),
        Queue(
            title="Claims to decide",
            rows=ListingClaim.objects.filter(status=ClaimStatus.PENDING),
            url=reverse(
                "admin:listings_listingclaim_changelist", query={"status__exact": "pending"}
            ),
            permission="listings.change_listingclaim",
        ),
        Queue(
            title="Reported or hidden reviews",
            rows=filter_undecided_reviews(Review.objects.all()),
            url=reverse("admin:reviews_review_changelist", query={"decision": "pending"}),
            permission="reviews.change_review",
        ),
    ]
    return [queue for queue in queues if user.has_perm(queue.permission)]
