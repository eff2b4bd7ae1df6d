from accounts.models import User
from core.mail import enqueue_mail
from live_updates.events import EventType, publish_event
from opinion_requests.models import OpinionRequest
from opinion_requests.selectors import list_recipients


def publish_request_change(request: OpinionRequest) -> None:
    """Tell the buyer and the current recipients of `request` to refetch, after the commit."""
    recipient_ids = list_recipients(request).values_list("pk", flat=True)
    publish_event(event_type=EventType.REQUESTS, user_ids=[request.buyer_id, *recipient_ids])


def enqueue_request_mail(request: OpinionRequest) -> None:
    # The template gets plain values and not `request`, so it has no path to the buyer.
    context = {"address": str(request.property), "is_direct": request.is_direct}
    recipients = list_recipients(request).filter(user__wants_notification_mail=True)
    for email in recipients.values_list("user__email", flat=True):
        enqueue_mail(
            recipient=str(email),
            subject="A buyer would like your opinion",
            template_name="opinion_requests/request_mail.txt",
            context=context,
        )


def enqueue_answer_mail(request: OpinionRequest, author: User) -> None:
    if request.buyer.wants_notification_mail:
        enqueue_mail(
            recipient=str(request.buyer.email),
            subject="An agent answered your question",
            template_name="opinion_requests/answer_mail.txt",
            context={"address": str(request.property), "agent_name": author.display_name},
        )
