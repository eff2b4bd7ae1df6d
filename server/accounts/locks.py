from uuid import UUID

from django.shortcuts import get_object_or_404

from accounts.models import User


def lock_user(user_id: UUID) -> User:
    """Serialize writes to the rows that a user owns until the transaction ends."""
    return get_object_or_404(User.objects.select_for_update(no_key=True), id=user_id)
