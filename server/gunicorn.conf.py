import os

wsgi_app = "config.wsgi"
workers = int(os.environ.get("WEB_CONCURRENCY", os.cpu_count() or 1))
# Fewer than DATABASE_POOL_SIZE, so that a request never waits for a connection.
threads = 8
