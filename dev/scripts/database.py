"""Creates or drops the database at DATABASE_URL: `python -m dev.scripts.database create|drop`."""

import os
import sys

import psycopg
from psycopg import sql
from psycopg.conninfo import conninfo_to_dict


def create_database(connection: psycopg.Connection, name: str) -> None:
    if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
        connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


def drop_database(connection: psycopg.Connection, name: str) -> None:
    connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} (FORCE)").format(sql.Identifier(name)))


def main() -> None:
    action = {"create": create_database, "drop": drop_database}[sys.argv[1]]
    database_url = os.environ["DATABASE_URL"]
    try:
        database_name = conninfo_to_dict(database_url).get("dbname")
        if not database_name:
            sys.exit("DATABASE_URL must end in a database name, such as /porchnote.")
        with psycopg.connect(database_url, dbname="postgres", autocommit=True) as connection:
            action(connection, str(database_name))
    except psycopg.Error as error:
        reason = str(error).splitlines()[0]
        sys.exit(f"DATABASE_URL must name a running PostgreSQL and a role with CREATEDB: {reason}")


if __name__ == "__main__":
    main()
