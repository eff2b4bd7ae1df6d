"""Decides which agents receive a request, and which requests an agent may see."""

from dataclasses import dataclass
from uuid import UUID

from django.db.models import Q, QuerySet
from django.db.models.functions import TruncDate
from django.shortcuts import get_object_or_404

from accounts.models import AgentProfile, User
from opinion_requests.models import OpinionRequest, OpinionRequestQuerySet, RequestStatus
from properties.models import Property


@dataclass(frozen=True)
class RequestCounts:
    unread_reply_count: int
    open_received_count: int


@dataclass(frozen=True)
class RequestOptions:
    open_request_id: UUID | None
    has_available_agent: bool


def list_available_agents(*, buyer: User, target_property: Property) -> QuerySet[AgentProfile]:
    """Return the agents whom `buyer` can ask about `target_property` now."""
    return (
        AgentProfile.objects.filter(
            region=target_property.region,
            verified=True,
            accepts_requests=True,
            user__is_active=True,
        )
        .exclude(user=buyer)
        .exclude(user__in=target_property.claims.values("agent"))
    )


def list_recipients(request: OpinionRequest) -> QuerySet[AgentProfile]:
    """Return the agents to whom `request` is addressed and who have not declined it."""
    if request.is_direct:
        claimants = request.property.claims.values("agent")
        agents = AgentProfile.objects.filter(user=request.agent_id).exclude(user__in=claimants)
    else:
        agents = list_available_agents(buyer=request.buyer, target_property=request.property)
    return agents.exclude(pk__in=request.declines.values("agent"))


def list_sent_requests(*, buyer: User) -> OpinionRequestQuerySet:
    return OpinionRequest.objects.filter(buyer=buyer).select_related("property", "agent__user")


def list_received_requests(*, agent: AgentProfile) -> OpinionRequestQuerySet:
    """Return the requests addressed to `agent`, in any status, each with a `created_on` date."""
    is_addressed = Q(agent=agent)
    if agent.accepts_requests:
        is_addressed |= Q(is_direct=False, region=agent.region)
    if not agent.verified:
        is_addressed = Q(agent=agent, status=RequestStatus.ANSWERED)
    return (
        OpinionRequest.objects.filter(is_addressed)
        .exclude(buyer=agent.user)
        .exclude(property__in=agent.user.claims.values("property"))
        .exclude(declines__agent=agent)
        .prefetch_related("property")
        .annotate(created_on=TruncDate("created_at"))
    )


def list_inbox_requests(*, agent: AgentProfile, status: str) -> OpinionRequestQuerySet:
    """Return the requests that are open to `agent`, or those that `agent` has answered."""
    requests = list_received_requests(agent=agent)
    if status == RequestStatus.OPEN:
        return requests.filter_open()
    return requests.filter(status=RequestStatus.ANSWERED, agent=agent)


def count_requests(*, user: User) -> RequestCounts:
    agent = getattr(user, "agent_profile", None)
    return RequestCounts(
        unread_reply_count=user.opinion_requests.filter(has_unread_reply=True).count(),
        open_received_count=list_received_requests(agent=agent).filter_open().count()
        if agent
        else 0,
    )


def get_request_options(*, buyer: User, property_id: UUID) -> RequestOptions:
    target_property = get_object_or_404(Property, pk=property_id)
    open_requests = list_sent_requests(buyer=buyer).filter_open().filter(property=target_property)
    agents = list_available_agents(buyer=buyer, target_property=target_property)
    return RequestOptions(
        open_request_id=open_requests.values_list("pk", flat=True).first(),
        has_available_agent=agents.exists(),
    )
