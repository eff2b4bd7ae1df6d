"""Moves Celery, Channels and the throttle counters to Redis."""

from typing import Any

# Without timeouts, a client waits forever on a Redis that accepts connections but never answers.
BROKER_TIMEOUTS = {"socket_connect_timeout": 2, "socket_timeout": 5}
# A throttled request waits for the cache, so it gives up sooner.
CACHE_TIMEOUTS = {"socket_connect_timeout": 0.25, "socket_timeout": 0.25}
# Longer than the 5 s for which channels-redis blocks on each read.
CHANNEL_LAYER_TIMEOUTS = {"socket_connect_timeout": 2, "socket_timeout": 8}


def build_redis_settings(redis_url: str) -> dict[str, Any]:
    return {
        "DISPATCH_IN_BACKGROUND": True,
        "CELERY_TASK_ALWAYS_EAGER": False,
        "CELERY_BROKER_URL": redis_url,
        "CELERY_BROKER_TRANSPORT_OPTIONS": BROKER_TIMEOUTS,
        "CELERY_BROKER_CONNECTION_MAX_RETRIES": None,
        "CACHES": {
            "default": {
                "BACKEND": "django.core.cache.backends.redis.RedisCache",
                "LOCATION": redis_url,
                "OPTIONS": CACHE_TIMEOUTS,
            }
        },
        "CHANNEL_LAYERS": {
            "default": {
                "BACKEND": "channels_redis.core.RedisChannelLayer",
                "CONFIG": {"hosts": [{"address": redis_url, **CHANNEL_LAYER_TIMEOUTS}]},
            }
        },
    }
