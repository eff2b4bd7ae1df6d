"""The template context of each target type's page."""

from collections.abc import Callable
from typing import Any

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404

from accounts.models import AgentProfile
from listings.models import ListingClaim
from properties.models import Property
from properties.selectors import get_public_rank
from reviews.models import Review
from seller_reports.selectors import build_seller_report
from sharing.models import ShareLink, TargetType
from sharing.shared_visits import build_shared_visit
from visits.models import Visit

APP_URL = "porchnote://"
MAX_REVIEW_COUNT = 20


def build_visit_context(link: ShareLink, **visit_filters: Any) -> dict[str, Any]:
    visit = get_object_or_404(_list_ranked_visits(link), **visit_filters)
    return {
        "visit": build_shared_visit(visit, link),
        "app_url": f"{APP_URL}properties/{visit.property_id}",
    }


def build_shortlist_context(link: ShareLink) -> dict[str, Any]:
    return {
        "visits": [build_shared_visit(visit, link) for visit in _list_ranked_visits(link)],
        "app_url": APP_URL,
    }


def build_seller_report_context(link: ShareLink) -> dict[str, Any]:
    claims = ListingClaim.objects.select_related("property", "agent__agent_profile")
    claim = get_object_or_404(claims, pk=link.claim_id)
    return {
        "report": build_seller_report(claim.property),
        "profile": claim.agent.agent_profile,
        "app_url": f"{APP_URL}properties/{claim.property_id}",
    }


def build_review_context(link: ShareLink) -> dict[str, Any]:
    review = get_object_or_404(_list_newest_reviews(), pk=link.review_id)
    return {"review": review, "app_url": f"{APP_URL}reviews/{review.pk}"}


def build_property_context(link: ShareLink) -> dict[str, Any]:
    shared_property = get_object_or_404(Property, pk=link.property_id)
    return {
        "property": shared_property,
        "public_rank": get_public_rank(shared_property),
        "reviews": _list_newest_reviews().filter(property=shared_property)[:MAX_REVIEW_COUNT],
        "app_url": f"{APP_URL}properties/{shared_property.pk}",
    }


def build_agent_context(link: ShareLink) -> dict[str, Any]:
    profile = get_object_or_404(AgentProfile.objects.select_related("user"), pk=link.agent_id)
    reviews = _list_newest_reviews().filter(author=profile.user)
    return {
        "profile": profile,
        "review_count": reviews.count(),
        "reviews": reviews[:MAX_REVIEW_COUNT],
        "app_url": f"{APP_URL}agents/{profile.pk}",
    }


CONTEXT_BUILDERS: dict[str, Callable[[ShareLink], dict[str, Any]]] = {
    TargetType.VISIT: build_visit_context,
    TargetType.SHORTLIST: build_shortlist_context,
    TargetType.SELLER_REPORT: build_seller_report_context,
    TargetType.REVIEW: build_review_context,
    TargetType.PROPERTY: build_property_context,
    TargetType.AGENT: build_agent_context,
}


def _list_ranked_visits(link: ShareLink) -> QuerySet[Visit]:
    return link.visits.select_related("property").prefetch_related("photos").order_by("rank")


def _list_newest_reviews() -> QuerySet[Review]:
    return Review.objects.filter_published().prefetch_details().order_by("-created_at", "-id")
