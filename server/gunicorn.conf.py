import os

wsgi_app = "config.wsgi"
workers = int(os.environ.get("WEB_CONCURRENCY", os.cpu_count() or 1))
# Each thread keeps one PostgreSQL connection.
threads = 8
