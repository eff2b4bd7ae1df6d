from collections.abc import Mapping

from rest_framework.request import Request
from rest_framework.views import APIView

from accounts.hashing import compute_keyed_hash
from core.throttles import ConfiguredRateThrottle


class EmailThrottle(ConfiguredRateThrottle):
    """Applies the per-user rate before sign-in, to the `email` in the request body."""

    subject = "user"

    def get_cache_key(self, request: Request, view: APIView) -> str | None:
        email = request.data.get("email") if isinstance(request.data, Mapping) else None
        if not isinstance(email, str):
            return None
        # The address is not validated yet. `ascii` escapes the surrogates that UTF-8 refuses.
        email_hash = compute_keyed_hash("throttle", ascii(email.strip().lower()))
        return f"throttle:{self.scope}:email:{email_hash}"
