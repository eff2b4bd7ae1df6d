"""Limits over a rolling 24 hours. They are counted in PostgreSQL because DRF's throttles race."""

from dataclasses import dataclass
from datetime import timedelta

from django.db import transaction
from django.http import HttpRequest
from django.utils import timezone
from rest_framework.throttling import BaseThrottle

from accounts.hashing import compute_keyed_hash
from accounts.models import QuotaUsage
from core.errors import QuotaExceededError
from core.locks import lock_key

QUOTA_WINDOW = timedelta(hours=24)


@dataclass(frozen=True, kw_only=True)
class DailyQuota:
    """Allows `subject`, such as an IP address, `limit` uses. `name` is also the error code."""

    name: str
    subject: str
    limit: int

    @transaction.atomic
    def consume(self) -> None:
        """Record one use or raise QuotaExceededError. A caller's rollback refunds the use."""
        self.lock_and_check()
        self.record_use()

    def lock_and_check(self) -> None:
        """Raise QuotaExceededError at the limit. The lock lasts until the transaction ends."""
        lock_key(self._subject_hash)
        use_count = QuotaUsage.objects.filter(
            subject_hash=self._subject_hash, created_at__gt=timezone.now() - QUOTA_WINDOW
        ).count()
        if use_count >= self.limit:
            raise QuotaExceededError(
                self.name, f"The quota {self.name} allows {self.limit} uses in 24 hours."
            )

    def record_use(self) -> None:
        QuotaUsage.objects.create(quota_name=self.name, subject_hash=self._subject_hash)

    @property
    def _subject_hash(self) -> str:
        return compute_keyed_hash(self.name, self.subject)


def get_client_ip(request: HttpRequest) -> str:
    """Return the address of the client, trusting only the PROXY_COUNT nearest proxies."""
    return BaseThrottle().get_ident(request)  # type: ignore[arg-type]
