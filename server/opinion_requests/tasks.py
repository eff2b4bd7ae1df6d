from celery import shared_task
from django.db import transaction

from opinion_requests.models import OpinionRequest, RequestStatus
from opinion_requests.notifications import enqueue_request_mail, publish_request_change


@shared_task
@transaction.atomic
def notify_recipients(*, request_id: str) -> None:
    """Mail each recipient of `request_id` once, unless the request has closed in the meantime."""
    requests = OpinionRequest.objects.filter(pk=request_id)
    pending_requests = requests.filter_open().filter(has_notified_recipients=False)
    if pending_requests.update(has_notified_recipients=True):
        enqueue_request_mail(requests.get())


@shared_task
def expire_overdue_requests() -> None:
    overdue_requests = OpinionRequest.objects.filter_overdue()
    expiring_requests = list(overdue_requests.select_related("buyer", "property"))
    overdue_requests.update(status=RequestStatus.EXPIRED)
    for request in expiring_requests:
        publish_request_change(request)
