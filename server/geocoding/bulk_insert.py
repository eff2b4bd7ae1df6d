from collections.abc import Iterable, Sequence
from typing import Any

from django.db import connection, transaction
from django.db.models import Model
from psycopg.sql import SQL, Identifier


@transaction.atomic
def insert_missing_rows(
    model: type[Model], columns: Sequence[str], rows: Iterable[tuple[Any, ...]]
) -> int:
    """Insert the `rows` that violate no unique constraint of `model`, and return their count.

    COPY cannot skip conflicts, so the rows pass through a temporary table.
    """
    names = {
        "table": Identifier(model._meta.db_table),
        "columns": SQL(", ").join(map(Identifier, columns)),
    }
    create_sql = SQL("CREATE TEMPORARY TABLE staging AS SELECT {columns} FROM {table} LIMIT 0")
    insert_sql = SQL("INSERT INTO {table} ({columns}) TABLE staging ON CONFLICT DO NOTHING")
    with connection.cursor() as cursor:
        cursor.execute(create_sql.format(**names).as_string())
        with cursor.copy("COPY staging FROM STDIN") as copy:
            # Sorted rows take their locks in one order, so concurrent calls cannot deadlock.
            for row in sorted(rows):
                copy.write_row(row)
        cursor.execute(insert_sql.format(**names).as_string())
        inserted_count = cursor.rowcount
        cursor.execute("DROP TABLE staging")
    return inserted_count


def vacuum_tables(*models: type[Model]) -> None:
    """Update the statistics and visibility map, which index-only scans need after a bulk load."""
    # PostgreSQL refuses VACUUM inside a transaction.
    command = "ANALYZE" if connection.in_atomic_block else "VACUUM ANALYZE"
    with connection.cursor() as cursor:
        cursor.execute(f"{command} {', '.join(model._meta.db_table for model in models)}")
