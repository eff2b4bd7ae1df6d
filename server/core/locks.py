from django.db import connection


def lock_key(key: str) -> None:
    """Hold an advisory lock on `key` until the transaction ends, where there is no row to lock."""
    with connection.cursor() as cursor:
        cursor.execute("SELECT pg_advisory_xact_lock(hashtextextended(%s, 0))", [key])
