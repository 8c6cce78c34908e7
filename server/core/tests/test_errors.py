from unittest.mock import Mock

import pytest
from django.db import connection
from psycopg_pool import PoolTimeout

from core.tests.responses import get_errors

SERVER_ERROR_BODY = {
    "type": "server_error",
    "errors": [{"code": "error", "detail": "Server Error (500)", "attr": None}],
}


@pytest.mark.parametrize(
    ("path", "failing_function"),
    [("/health", "core.views.Response"), ("/auth/open", "accounts.views.app_links.render")],
)
def test_unhandled_exception_is_logged_and_has_the_error_shape(
    client, monkeypatch, caplog, path, failing_function
):
    monkeypatch.setattr(failing_function, Mock(side_effect=RuntimeError("internal detail")))
    client.raise_request_exception = False

    response = client.get(path)

    assert (response.status_code, response.json()) == (500, SERVER_ERROR_BODY)
    assert "RuntimeError: internal detail" in caplog.text


@pytest.mark.django_db(transaction=True)
def test_connection_pool_timeout_is_a_503(manager_client, monkeypatch):
    manager_client.raise_request_exception = False
    connection.close()

    with monkeypatch.context() as patch:
        patch.setattr(connection.pool, "getconn", Mock(side_effect=PoolTimeout))
        response = manager_client.get("/me")

    assert (response.status_code, get_errors(response)) == (503, [(None, "database_unavailable")])


def test_oversized_form_field_is_a_413(manager_client):
    response = manager_client.post("/imports/upload", {"kind": "x" * 2_000_001}, format="multipart")

    assert (response.status_code, get_errors(response)) == (413, [(None, "request_too_large")])


def test_too_many_form_fields_are_a_400(manager_client):
    response = manager_client.post("/imports/upload", {"kind": ["x"] * 1001}, format="multipart")

    assert (response.status_code, get_errors(response)) == (400, [(None, "parse_error")])
