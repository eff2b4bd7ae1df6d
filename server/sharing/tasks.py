from celery import shared_task
from django.db.models import Q
from django.utils import timezone

from sharing.models import ShareLink


@shared_task
def delete_ended_share_links() -> None:
    """Delete expired and revoked links. They stop opening whether or not this has run."""
    ShareLink.objects.filter(Q(revoked=True) | Q(expires_at__lte=timezone.now())).delete()
