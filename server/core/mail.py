from typing import Any

from django.db import transaction
from django.template.loader import render_to_string

from core.tasks import deliver_mail


def enqueue_mail(
    *, recipient: str, subject: str, template_name: str, context: dict[str, Any]
) -> None:
    """Send a plain-text mail after the transaction commits. `subject` holds no user text."""
    body = render_to_string(template_name, context)
    transaction.on_commit(
        lambda: deliver_mail.delay(recipient=recipient, subject=subject, body=body), robust=True
    )
