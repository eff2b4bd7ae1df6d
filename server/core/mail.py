from typing import Any

from django.template.loader import render_to_string

from core.dispatch import dispatch_after_commit
from core.tasks import deliver_mail


def enqueue_mail(
    *, recipient: str, subject: str, template_name: str, context: dict[str, Any]
) -> None:
    """Send a plain-text mail after the transaction commits. `subject` holds no user text."""
    body = render_to_string(template_name, context)
    dispatch_after_commit(
        lambda: deliver_mail.delay(recipient=recipient, subject=subject, body=body)
    )
