from accounts.models import User

GUEST_NAME = "Guest"
DELETED_USER_NAME = "Former user"


def get_public_name(user: User | None) -> str:
    """Return the name that readers see. `user` is None once the account is deleted."""
    if user is None:
        return DELETED_USER_NAME
    return GUEST_NAME if user.is_guest else user.display_name
