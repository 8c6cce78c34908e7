from django.db import connection


def release_database_connection() -> None:
    """Return the request's connection to the pool before slow I/O. A later query takes another."""
    if not connection.in_atomic_block:
        connection.close()
