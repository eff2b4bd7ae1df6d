from celery import shared_task
from django.core.management import call_command
from django.utils import timezone

from accounts.models import DeviceSession, QuotaUsage, VerificationCode
from accounts.quotas import QUOTA_WINDOW
from accounts.tokens import build_idle_session_filter


@shared_task
def delete_expired_auth_records() -> None:
    """Delete rows that every read already ignores, including expired admin sessions."""
    now = timezone.now()
    VerificationCode.objects.filter(expires_at__lte=now).delete()
    QuotaUsage.objects.filter(created_at__lte=now - QUOTA_WINDOW).delete()
    DeviceSession.objects.filter(build_idle_session_filter()).delete()
    call_command("clearsessions")
