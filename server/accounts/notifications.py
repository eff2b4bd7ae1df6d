from typing import Any

from accounts.models import User
from core.mail import enqueue_mail


def enqueue_notification_mail(
    *, user: User, subject: str, template_name: str, context: dict[str, Any]
) -> None:
    """Mail `user`, unless they are suspended or have turned notifications off."""
    if user.email and user.is_active and user.wants_notification_mail:
        enqueue_mail(
            recipient=user.email, subject=subject, template_name=template_name, context=context
        )
