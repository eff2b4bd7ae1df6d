"""Limits requests to each view that names a `throttle_scope` from the THROTTLE_RATES setting."""

from typing import TYPE_CHECKING

from django.conf import settings
from django.core.cache.backends.locmem import LocMemCache
from redis import RedisError
from rest_framework.request import Request
from rest_framework.throttling import ScopedRateThrottle

if TYPE_CHECKING:
    # rest_framework.views imports this module through DEFAULT_THROTTLE_CLASSES.
    from rest_framework.views import APIView


class ConfiguredRateThrottle(ScopedRateThrottle):
    subject: str

    def allow_request(self, request: Request, view: "APIView") -> bool:
        try:
            return super().allow_request(request, view)
        except RedisError:
            # While Redis is down, each process counts for itself.
            self.cache = LocMemCache("throttle-fallback", {})
            return super().allow_request(request, view)

    def get_rate(self) -> str | None:
        rate = settings.THROTTLE_RATES[str(self.scope)].get(self.subject)
        return rate and (settings.THROTTLE_RATE_OVERRIDE or rate)


class UserThrottle(ConfiguredRateThrottle):
    subject = "user"

    def get_cache_key(self, request: Request, view: "APIView") -> str | None:
        if not request.user.is_authenticated:
            return None
        return f"throttle:{self.scope}:user:{request.user.pk}"


class ClientIpThrottle(ConfiguredRateThrottle):
    subject = "ip"

    def get_cache_key(self, request: Request, view: "APIView") -> str:
        return f"throttle:{self.scope}:ip:{self.get_ident(request)}"
