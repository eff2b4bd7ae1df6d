"""Settings shared by every environment."""

from datetime import timedelta
from pathlib import Path
from typing import Any

import environ

env = environ.Env()

BASE_DIR = Path(__file__).resolve().parents[2]

INSTALLED_APPS = [
    "django.contrib.admin",
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.humanize",
    "django.contrib.messages",
    "django.contrib.postgres",
    "django.contrib.sessions",
    "django.contrib.staticfiles",
    "rest_framework",
    "drf_spectacular",
    # In dependency order: an app imports only from the apps listed before it.
    "core",
    "accounts",
    "live_updates",
    "account_moderation",
    "geocoding",
    "properties",
    "visits",
    "listings",
    "reviews",
    "moderation",
    "agents",
    "opinion_requests",
    "partnerships",
    "seller_reports",
    "pages",
    "sharing",
    "account_deletion",
]

MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "whitenoise.middleware.WhiteNoiseMiddleware",
    "core.middleware.forbid_caching",
    "django.contrib.sessions.middleware.SessionMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.contrib.auth.middleware.AuthenticationMiddleware",
    "django.contrib.messages.middleware.MessageMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
]

ROOT_URLCONF = "config.urls"
WSGI_APPLICATION = "config.wsgi.application"
ASGI_APPLICATION = "config.asgi.application"
APPEND_SLASH = False
TIME_ZONE = "UTC"
USE_I18N = False
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

TEMPLATES = [
    {
        "BACKEND": "django.template.backends.django.DjangoTemplates",
        # Searched before the apps, so that it can override the admin's own templates.
        "DIRS": [BASE_DIR / "moderation" / "templates"],
        "APP_DIRS": True,
        "OPTIONS": {
            "context_processors": [
                "django.template.context_processors.request",
                "django.contrib.auth.context_processors.auth",
                "django.contrib.messages.context_processors.messages",
            ],
        },
    },
]

# Accounts

AUTH_USER_MODEL = "accounts.User"
PASSWORD_HASHERS = ["django.contrib.auth.hashers.Argon2PasswordHasher"]
AUTH_PASSWORD_VALIDATORS = [
    {"NAME": "django.contrib.auth.password_validation.UserAttributeSimilarityValidator"},
    {"NAME": "django.contrib.auth.password_validation.MinimumLengthValidator"},
    {"NAME": "django.contrib.auth.password_validation.CommonPasswordValidator"},
    {"NAME": "django.contrib.auth.password_validation.NumericPasswordValidator"},
]
GUEST_SESSIONS_PER_IP_PER_DAY = env.int("GUEST_SESSIONS_PER_IP_PER_DAY", default=30)
GUEST_REVIEWS_PER_IP_PER_DAY = env.int("GUEST_REVIEWS_PER_IP_PER_DAY", default=10)
SIMPLE_JWT = {
    "ACCESS_TOKEN_LIFETIME": timedelta(minutes=15),
    # The DeviceSession row, not the token's expiry, decides when a session ends.
    "REFRESH_TOKEN_LIFETIME": timedelta(days=100 * 365),
}

# API

REST_FRAMEWORK: dict[str, Any] = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["accounts.authentication.DeviceSessionAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_RENDERER_CLASSES": ["core.renderers.CamelCaseJSONRenderer"],
    "DEFAULT_PARSER_CLASSES": ["core.parsers.BoundedJSONParser"],
    "DEFAULT_PAGINATION_CLASS": "core.pagination.DefaultPagination",
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "DEFAULT_THROTTLE_CLASSES": ["core.throttles.UserThrottle", "core.throttles.ClientIpThrottle"],
    "EXCEPTION_HANDLER": "core.exception_handler.handle_api_exception",
    "COERCE_DECIMAL_TO_STRING": False,
    "NUM_PROXIES": env.int("PROXY_COUNT", default=0),
}
# Maps a view's `throttle_scope` to its rate per user and per client IP address.
THROTTLE_RATES = {
    "code": {"user": "5/min", "ip": "60/hour"},
    "invitation_code": {"user": "20/hour", "ip": "100/hour"},
    "login": {"user": "10/min", "ip": "60/min"},
    "photo": {"user": "100/s"},
    "photo_upload": {"user": "120/min", "ip": "600/min"},
    "report": {"user": "30/hour"},
    "review": {"user": "60/hour"},
    "search": {"user": "240/min", "ip": "1200/min"},
    "share_link": {"user": "60/min"},
    "visit_deletion": {"user": "300/min"},
}
# Replaces every rate above, for load tests.
THROTTLE_RATE_OVERRIDE = env.str("THROTTLE_RATE_OVERRIDE", default="")
SPECTACULAR_SETTINGS = {
    "TITLE": "Porchnote API",
    "VERSION": "1.0.0",
    "CAMELIZE_NAMES": True,
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_ADD_EXPLICIT_BLANK_NULL_CHOICE": False,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "POSTPROCESSING_HOOKS": [
        "drf_spectacular.contrib.djangorestframework_camel_case.camelize_serializer_fields",
        "core.schema.add_error_responses",
        "core.schema.camelize_parameters",
    ],
}

# Background work. Everything runs inside the API process until settings/redis.py is applied.

CELERY_TASK_ALWAYS_EAGER = True
CHANNEL_LAYERS: dict[str, Any] = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}
DISPATCH_IN_BACKGROUND = False

# Files

STATIC_URL = "static/"
MEDIA_ROOT = env.str("MEDIA_ROOT", default=str(BASE_DIR / "media"))

# Mail

CONTACT_EMAIL = env.str("CONTACT_EMAIL", default="hello@porchnote.example")
DEFAULT_FROM_EMAIL = env.str("DEFAULT_FROM_EMAIL", default=f"Porchnote <{CONTACT_EMAIL}>")
EMAIL_TIMEOUT = 10
