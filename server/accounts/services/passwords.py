from django.contrib.auth.backends import AllowAllUsersModelBackend
from django.db import transaction
from rest_framework.exceptions import ValidationError

from accounts.models import CodePurpose, User
from accounts.services.codes import build_code_error, redeem_code
from accounts.tokens import Credentials, start_session
from core.errors import ForbiddenError


def authenticate_user(*, email: str, password: str) -> Credentials:
    # The backend hashes `password` for an unknown `email` too, so timing reveals no account.
    user = AllowAllUsersModelBackend().authenticate(None, username=email, password=password)
    if user is None:
        raise ValidationError(
            {"password": "email and password match no account."}, "credentials_incorrect"
        )
    _require_active(user)
    return start_session(user=user)


def reset_password(*, email: str, code: str, password: str) -> Credentials:
    """Set `password`, end every session of the account and start a new one."""
    redeem_code(email=email, purpose=CodePurpose.PASSWORD_RESET, code=code)
    with transaction.atomic():
        user = User.objects.select_for_update().filter(email=email).first()
        if user is None:
            raise build_code_error("code_incorrect")
        _require_active(user)
        user.set_password(password)
        user.save(update_fields=["password"])
        user.device_sessions.all().delete()
        return start_session(user=user)


def _require_active(user: User) -> None:
    if not user.is_active:
        raise ForbiddenError("account_suspended", "Staff have suspended this account.")
