from typing import Any

from django.template import Context, Engine

from core.dispatch import dispatch_after_commit
from core.tasks import deliver_mail


def enqueue_mail(
    *, recipient: str, subject: str, template_name: str, context: dict[str, Any]
) -> None:
    """Send a plain-text mail after the transaction commits. `subject` holds no user text."""
    template = Engine.get_default().get_template(template_name)
    # In plain text, HTML escaping would turn "O'Farrell" into "O&#x27;Farrell".
    body = template.render(Context(context, autoescape=False))
    dispatch_after_commit(
        lambda: deliver_mail.delay(recipient=recipient, subject=subject, body=body)
    )
