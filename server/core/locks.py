from django.db import connection

ADVISORY_LOCK_SQL = "SELECT pg_advisory_xact_lock(hashtextextended(%s, 0))"


def acquire_advisory_lock(key: str) -> None:
    """Wait for the lock named key, and hold it until the transaction ends."""
    with connection.cursor() as cursor:
        cursor.execute(ADVISORY_LOCK_SQL, [key])
