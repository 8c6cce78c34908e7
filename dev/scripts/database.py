"""Create or drop the database that DATABASE_URL names.

Usage: database.py create | drop. A failure prints one line and exits with status 1.
"""

import os
import sys

import psycopg
from psycopg import sql
from psycopg.conninfo import conninfo_to_dict

CREATE_STATEMENT = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
DROP_STATEMENT = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")


def run_command(command: str, database_url: str) -> None:
    name = conninfo_to_dict(database_url).get("dbname")
    if not name:
        sys.exit("DATABASE_URL names no database. Example: postgres://user@localhost/fillrun")
    with psycopg.connect(
        database_url, dbname="postgres", autocommit=True, connect_timeout=5
    ) as connection:
        exists = connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount
        if command == "create" and not exists:
            connection.execute(CREATE_STATEMENT.format(sql.Identifier(str(name))))
        elif command == "drop":
            connection.execute(DROP_STATEMENT.format(sql.Identifier(str(name))))


if __name__ == "__main__":
    try:
        run_command(sys.argv[1], os.environ["DATABASE_URL"])
    except psycopg.Error as error:
        cause = str(error).splitlines()[0]
        sys.exit(f"Cannot use PostgreSQL. Start it, or set DATABASE_URL to its address ({cause}).")
