"""Settings for a developer's machine, where only PostgreSQL is required."""

import warnings

from config.settings.base import *
from config.settings.base import INSTALLED_APPS, MIDDLEWARE, env
from config.settings.redis import build_redis_settings

DEBUG = True
SECRET_KEY = "development-only-key-that-production-never-loads"  # noqa: S105
ALLOWED_HOSTS = env.list("ALLOWED_HOSTS", default=["localhost", "127.0.0.1"])
PUBLIC_URL = env.str("PUBLIC_URL", default="http://localhost:8000")

DATABASES = {"default": env.db_url("DATABASE_URL", default="postgres:///porchnote")}
# Under ASGI each request has its own thread, so only a pool can reuse connections.
DATABASES["default"].setdefault("OPTIONS", {})["pool"] = {"min_size": 1, "max_size": 10}
DATABASES["default"]["CONN_HEALTH_CHECKS"] = True

vars().update(env.email_url("EMAIL_URL", default="consolemail://"))

if "REDIS_URL" in env:
    vars().update(build_redis_settings(env.str("REDIS_URL")))

# The browser preview calls the API from another port.
INSTALLED_APPS = [*INSTALLED_APPS, "corsheaders"]
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *MIDDLEWARE]
CORS_ALLOWED_ORIGIN_REGEXES = [r"^http://(localhost|127\.0\.0\.1):\d+$"]


# WhiteNoise reads static files synchronously. Production serves them under WSGI.
warnings.filterwarnings("ignore", "StreamingHttpResponse must consume synchronous iterators")
