from django.db.models import Q

from accounts.models import User
from accounts.notifications import enqueue_notification_mail
from live_updates.events import EventType, publish_event
from opinion_requests.models import OpinionRequest
from opinion_requests.selectors import list_recipients


def publish_request_change(request: OpinionRequest) -> None:
    """Tell the buyer and the current recipients of `request` to refetch, after the commit."""
    recipient_ids = list_recipients(request).values_list("pk", flat=True)
    publish_event(event_type=EventType.REQUESTS, user_ids=[request.buyer_id, *recipient_ids])


def publish_user_removal(*, user: User) -> None:
    """Publish a change of each open request from or to `user`. Call it before deleting `user`."""
    requests = OpinionRequest.objects.filter_open().filter(Q(buyer=user) | Q(agent=user.id))
    for request in requests.select_related("buyer", "property"):
        publish_request_change(request)


def enqueue_request_mail(request: OpinionRequest) -> None:
    # The template gets plain values and not `request`, so it has no path to the buyer.
    context = {"address": str(request.property), "is_direct": request.is_direct}
    for agent in list_recipients(request).select_related("user"):
        enqueue_notification_mail(
            user=agent.user,
            subject="A buyer would like your opinion",
            template_name="opinion_requests/mail/request_received.txt",
            context=context,
        )


def enqueue_answer_mail(request: OpinionRequest, author: User) -> None:
    enqueue_notification_mail(
        user=request.buyer,
        subject="An agent answered your question",
        template_name="opinion_requests/mail/request_answered.txt",
        context={"address": str(request.property), "agent_name": author.display_name},
    )
