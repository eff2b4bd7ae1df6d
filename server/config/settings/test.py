"""Settings for pytest."""

from config.settings.base import *
from config.settings.base import env

SECRET_KEY = "test-only-key-that-production-never-loads"  # noqa: S105
PUBLIC_URL = "http://testserver"
DATABASES = {"default": env.db_url("DATABASE_URL", default="postgres:///porchnote")}
PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
CELERY_TASK_EAGER_PROPAGATES = True
