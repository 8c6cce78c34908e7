from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from django.db import connection, transaction


def run_concurrently(*functions):
    """Start each function in its own thread at the same moment, and return their results."""
    barrier = Barrier(len(functions))

    def run_function(function):
        try:
            connection.ensure_connection()
            barrier.wait()
            return function()
        finally:
            connection.close()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions))


def run_while_locked(rows, function):
    """Return the result of function, run while another transaction locks the queryset rows."""

    def run_with_lock_timeout():
        # A function that needs one of the locks fails instead of waiting forever.
        with transaction.atomic(), connection.cursor() as cursor:
            cursor.execute("SET LOCAL lock_timeout = '1s'")
            return function()

    with transaction.atomic():
        list(rows.select_for_update(no_key=True))
        return run_concurrently(run_with_lock_timeout)[0]
