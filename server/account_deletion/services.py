from django.contrib.admin.models import LogEntry
from django.db import transaction

from accounts.models import CodePurpose, User
from accounts.public_names import DELETED_USER_NAME
from accounts.quotas import DailyQuota
from accounts.services.codes import build_code_error, redeem_code, send_code
from agents.services import remove_follows
from core.errors import ForbiddenError
from opinion_requests.notifications import publish_user_removal
from partnerships.services import end_partnership
from visits.services.photos import delete_user_photos

MAX_DELETION_CODES_PER_IP_PER_DAY = 20


@transaction.atomic
def delete_account(*, user: User) -> None:
    """Delete `user` and everything private. Reviews and answers stay, without their author."""
    if user.is_staff:
        # The cascade would also delete the user's entries in the audit trail.
        raise ForbiddenError("staff_account", "A user with is_staff=True cannot be deleted.")
    delete_user_photos(user=user)
    remove_follows(user=user)
    end_partnership(user=user)
    publish_user_removal(user=user)
    LogEntry.objects.filter(object_id=str(user.id)).update(
        object_id=None, object_repr=DELETED_USER_NAME
    )
    user.delete()


@transaction.atomic
def send_deletion_code(*, email: str, client_ip: str) -> None:
    DailyQuota(
        name="deletion_code_limit", subject=client_ip, limit=MAX_DELETION_CODES_PER_IP_PER_DAY
    ).consume()
    send_code(email=email, purpose=CodePurpose.ACCOUNT_DELETION)


def delete_account_by_code(*, email: str, code: str) -> None:
    redeem_code(email=email, purpose=CodePurpose.ACCOUNT_DELETION, code=code)
    user = User.objects.filter(email=email).first()
    if user is None:
        raise build_code_error("code_incorrect")
    delete_account(user=user)
