"""Six-digit codes that prove control of an e-mail address."""

import secrets
from datetime import timedelta

from django.db import transaction
from django.utils import timezone
from rest_framework.exceptions import ValidationError

from accounts.hashing import compute_keyed_hash
from accounts.models import CodePurpose, User, VerificationCode
from accounts.quotas import DailyQuota
from core.mail import enqueue_mail

CODE_LIFETIME_MINUTES = 10
MAX_FAILURES_PER_CODE = 5
MAX_FAILURES_PER_DAY = 10
MAX_CODES_PER_DAY = 20

# Maps (purpose, whether the address has an account) to the subject and template of the mail.
CODE_MAILS: dict[tuple[str, bool], tuple[str, str]] = {
    (CodePurpose.REGISTRATION, False): ("Your Porchnote code", "registration_code"),
    (CodePurpose.REGISTRATION, True): ("You already have a Porchnote account", "account_exists"),
    (CodePurpose.PASSWORD_RESET, True): ("Reset your Porchnote password", "password_reset_code"),
    (CodePurpose.PASSWORD_RESET, False): ("No Porchnote account found", "account_missing"),
    (CodePurpose.ACCOUNT_DELETION, True): ("Delete your Porchnote account", "deletion_code"),
    (CodePurpose.ACCOUNT_DELETION, False): ("No Porchnote account found", "account_missing"),
}


@transaction.atomic
def send_code(*, email: str, purpose: str) -> None:
    """Store a code and send a mail for any `email`, so that no response reveals an account."""
    DailyQuota(name="code_request_limit", subject=email, limit=MAX_CODES_PER_DAY).consume()
    code = f"{secrets.randbelow(1_000_000):06}"
    VerificationCode.objects.update_or_create(
        email_hash=_hash_email(email),
        purpose=purpose,
        defaults={
            "code_hash": _hash_code(email, code),
            "failure_count": 0,
            "expires_at": timezone.now() + timedelta(minutes=CODE_LIFETIME_MINUTES),
        },
    )
    subject, template_stem = CODE_MAILS[purpose, User.objects.filter(email=email).exists()]
    enqueue_mail(
        recipient=email,
        subject=subject,
        template_name=f"accounts/mail/{template_stem}.txt",
        context={"code": code, "lifetime_minutes": CODE_LIFETIME_MINUTES},
    )


def redeem_code(*, email: str, purpose: str, code: str) -> None:
    """Use up `code`, or raise a ValidationError for the field `code`."""
    # Durable, because the rollback of an outer transaction would erase the failed attempt.
    with transaction.atomic(durable=True):
        error_code = _attempt_code(email=email, purpose=purpose, code=code)
    if error_code is not None:
        raise build_code_error(error_code)


def build_code_error(error_code: str) -> ValidationError:
    return ValidationError({"code": "code is incorrect, expired or already used."}, error_code)


def _attempt_code(*, email: str, purpose: str, code: str) -> str | None:
    """Return the error code of this attempt, or None if `code` is accepted."""
    failure_quota = DailyQuota(name="code_failure_limit", subject=email, limit=MAX_FAILURES_PER_DAY)
    failure_quota.lock_and_check()
    stored_code = (
        VerificationCode.objects.select_for_update()
        .filter(email_hash=_hash_email(email), purpose=purpose)
        .filter(expires_at__gt=timezone.now(), failure_count__lt=MAX_FAILURES_PER_CODE)
        .first()
    )
    if stored_code is None:
        return "code_expired"
    if not secrets.compare_digest(stored_code.code_hash, _hash_code(email, code)):
        failure_quota.record_use()
        stored_code.failure_count += 1
        stored_code.save(update_fields=["failure_count"])
        return "code_incorrect"
    stored_code.delete()
    return None


def _hash_email(email: str) -> str:
    return compute_keyed_hash("verification_email", email)


def _hash_code(email: str, code: str) -> str:
    return compute_keyed_hash("verification_code", f"{email}:{code}")
