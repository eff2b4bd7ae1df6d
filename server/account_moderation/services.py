"""Staff decisions about accounts."""

from django.conf import settings
from django.db import transaction

from accounts.models import AgentProfile, User
from accounts.notifications import enqueue_notification_mail
from live_updates.events import EventType, publish_event


@transaction.atomic
def set_agent_verified(*, profile: AgentProfile, is_verified: bool) -> None:
    profile.verified = is_verified
    profile.is_licence_rejected = False
    profile.save(update_fields=["verified", "is_licence_rejected"])
    publish_event(event_type=EventType.ACCOUNT, user_ids=[profile.user_id])
    if is_verified:
        enqueue_notification_mail(
            user=profile.user,
            subject="Your license is verified",
            template_name="account_moderation/mail/agent_verified.txt",
            context={"display_name": profile.user.display_name},
        )


@transaction.atomic
def reject_licence(*, profile: AgentProfile) -> None:
    """Remove `profile` from the queue until its agent edits the license number or region."""
    profile.verified = False
    profile.is_licence_rejected = True
    profile.save(update_fields=["verified", "is_licence_rejected"])
    publish_event(event_type=EventType.ACCOUNT, user_ids=[profile.user_id])
    enqueue_notification_mail(
        user=profile.user,
        subject="We couldn't verify your license",
        template_name="account_moderation/mail/licence_rejected.txt",
        context={"profile": profile, "contact_email": settings.CONTACT_EMAIL},
    )


@transaction.atomic
def set_user_suspended(*, user: User, is_suspended: bool) -> None:
    """While `is_suspended`, `user` has no access, and shares nothing by link or partnership."""
    user.is_active = not is_suspended
    user.save(update_fields=["is_active"])
    publish_event(event_type=EventType.ACCOUNT, user_ids=[user.id])
    publish_event(event_type=EventType.PARTNERSHIP, user_ids=User.objects.list_partner_ids(user.id))
