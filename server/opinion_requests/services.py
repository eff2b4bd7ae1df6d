from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from django.utils import timezone

from accounts.models import AgentProfile, User
from accounts.quotas import DailyQuota
from core.dispatch import dispatch_after_commit
from core.errors import ConflictError
from live_updates.events import EventType, publish_event
from opinion_requests.models import OpinionRequest, RequestStatus
from opinion_requests.notifications import enqueue_answer_mail, publish_request_change
from opinion_requests.selectors import (
    list_available_agents,
    list_received_requests,
    list_recipients,
    list_sent_requests,
)
from opinion_requests.tasks import notify_recipients
from properties.models import Property

# One request can send mail to every agent in a state.
MAX_REQUESTS_PER_DAY = 30


@transaction.atomic
def create_request(
    *, buyer: User, property_id: UUID, question: str, agent_id: UUID | None = None
) -> OpinionRequest:
    """Send `question` to `agent_id`, or to every available agent if it is None."""
    # The quota's lock also serializes this buyer's simultaneous calls.
    DailyQuota(name="request_limit", subject=str(buyer.pk), limit=MAX_REQUESTS_PER_DAY).consume()
    target_property = get_object_or_404(Property, pk=property_id)

    earlier_requests = list_sent_requests(buyer=buyer).filter(property=target_property)
    if earlier_requests.filter_open().exists():
        raise ConflictError(
            "request_already_open", "The caller has an open request for propertyId."
        )
    # An overdue row would otherwise violate one_open_request_per_buyer_and_property.
    earlier_requests.filter_overdue().update(status=RequestStatus.EXPIRED)

    agents = list_available_agents(buyer=buyer, target_property=target_property)
    if agent_id is None and not agents.exists():
        raise ConflictError("no_agent_available", "No agent accepts requests for propertyId.")
    if agent_id is not None and not agents.filter(pk=agent_id).exists():
        raise ConflictError("agent_unavailable", "agentId does not accept requests for propertyId.")

    request = OpinionRequest.objects.create(
        buyer=buyer,
        property=target_property,
        region=target_property.region,
        agent_id=agent_id,
        is_direct=agent_id is not None,
        question=question,
    )
    publish_request_change(request)
    dispatch_after_commit(lambda: notify_recipients.delay(request_id=str(request.pk)))
    return request


@transaction.atomic
def withdraw_request(*, buyer: User, request_id: UUID) -> None:
    request = _lock_request(list_sent_requests(buyer=buyer), request_id)
    _require_open(request)
    publish_request_change(request)
    request.delete()


@transaction.atomic
def mark_reply_read(*, buyer: User, request_id: UUID) -> None:
    request = _lock_request(list_sent_requests(buyer=buyer), request_id)
    request.has_unread_reply = False
    request.save(update_fields=["has_unread_reply"])
    # The agent gets no event, which would reveal when the buyer is online.
    publish_event(event_type=EventType.REQUESTS, user_ids=[buyer.pk])


@transaction.atomic
def answer_request(*, agent: AgentProfile, request_id: UUID, answer: str) -> OpinionRequest:
    """Store the first answer to `request_id`. A retry of that answer changes nothing."""
    request = _lock_request(list_received_requests(agent=agent), request_id)
    if request.agent_id == agent.pk and request.answer == answer:
        return request
    _require_open(request)

    request.agent = agent
    request.answer = answer
    request.answered_at = timezone.now()
    request.status = RequestStatus.ANSWERED
    request.has_unread_reply = True
    request.save()
    publish_request_change(request)
    enqueue_answer_mail(request, agent.user)
    return request


@transaction.atomic
def decline_request(*, agent: AgentProfile, request_id: UUID) -> None:
    """Hide `request_id` from `agent`, and close it if no other recipient remains."""
    request = _lock_request(list_received_requests(agent=agent), request_id)
    _require_open(request)

    # Called before the decline exists, so that the event reaches this agent's other devices.
    publish_request_change(request)
    request.declines.get_or_create(agent=agent)
    if not list_recipients(request).exists():
        request.status = RequestStatus.DECLINED
        request.has_unread_reply = True
        request.save(update_fields=["status", "has_unread_reply"])


def _lock_request(visible_requests: QuerySet[OpinionRequest], request_id: UUID) -> OpinionRequest:
    return get_object_or_404(visible_requests.select_for_update(of=["self"]), pk=request_id)


def _require_open(request: OpinionRequest) -> None:
    """Raise a conflict with the code request_answered, request_declined or request_expired."""
    status = request.get_current_status()
    if status != RequestStatus.OPEN:
        raise ConflictError(f"request_{status}", f"The request's status is {status}, not open.")
