"""Backs up the visit tables at TEST_DATABASE_URL: `python backup.py create|restore`."""

import os
import sys

import psycopg
from psycopg import sql

TABLE_NAMES = ["properties_property", "visits_visit", "visits_photo", "visits_tombstone"]
STATEMENTS = {
    "create": sql.SQL("DROP TABLE IF EXISTS {backup}; CREATE TABLE {backup} AS TABLE {table}"),
    "restore": sql.SQL("DELETE FROM {table}; INSERT INTO {table} TABLE {backup}"),
}


def main() -> None:
    statement = STATEMENTS[sys.argv[1]]
    with psycopg.connect(os.environ["TEST_DATABASE_URL"]) as connection:
        for name in TABLE_NAMES:
            table, backup = sql.Identifier(name), sql.Identifier(f"backup_{name}")
            connection.execute(statement.format(table=table, backup=backup))


if __name__ == "__main__":
    main()
