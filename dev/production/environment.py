"""The variables with which the production settings run locally."""

import os
import secrets
from pathlib import Path
from urllib.parse import urlsplit

from dev.production.processes import SERVER_DIRECTORY, Environment

# The production settings redirect a request that did not reach the TLS proxy over HTTPS.
PROXY_HEADERS = {"X-Forwarded-Proto": "https"}


def build_production_env(
    *, database_suffix: str, redis_port: int, email_url: str, static_root: Path
) -> Environment:
    """The database is the one at DATABASE_URL, with `database_suffix` appended to its name."""
    url = urlsplit(os.environ.get("DATABASE_URL", "postgres:///porchnote"))
    # PGPASSWORD, PGHOST and the other libpq variables supply what the URL omits.
    libpq_env = {name: value for name, value in os.environ.items() if name.startswith("PG")}
    return {
        **libpq_env,
        "PATH": os.environ["PATH"],
        "PYTHONPATH": str(SERVER_DIRECTORY.parent),
        "DJANGO_SETTINGS_MODULE": "config.settings.production",
        "SECRET_KEY": secrets.token_urlsafe(50),
        "ALLOWED_HOSTS": "127.0.0.1",
        "CONTACT_EMAIL": "hello@example.com",
        "DATABASE_URL": f"postgres://{url.netloc}{url.path}_{database_suffix}?{url.query}",
        "REDIS_URL": f"redis://127.0.0.1:{redis_port}",
        "EMAIL_URL": email_url,
        "STATIC_ROOT": str(static_root),
        "THROTTLE_RATE_OVERRIDE": "10000/s",
    }
