import pytest
from django.db import connection

from core.connections import release_database_connection


@pytest.mark.django_db(transaction=True)
def test_idle_connection_is_released():
    connection.ensure_connection()

    release_database_connection()

    assert connection.connection is None


def test_open_transaction_keeps_its_connection(organization):
    release_database_connection()

    assert organization.member_set.count() == 0
