"""Runs real web and worker processes on the test database, with Redis up and down."""

import json
import os
import socket
import subprocess
import sys
import uuid
from contextlib import contextmanager
from http.client import HTTPConnection
from urllib.parse import urlsplit

import pytest
from django.conf import settings
from django.db import connection
from websockets.sync.client import connect

from core.tests.factories import get_session_token
from notifications.tests.api import SKIP_FIELDS, register_push_token
from visits.tests.uploads import build_visit

pytestmark = pytest.mark.django_db(transaction=True)

TIMEOUT_SECONDS = 120


@contextmanager
def start_process(arguments, redis_url, **options):
    database_name = connection.settings_dict["NAME"]
    url = urlsplit(os.environ["DATABASE_URL"])
    environment = os.environ | {
        "DATABASE_URL": f"{url.scheme}://{url.netloc}/{database_name}?{url.query}",
        "DJANGO_SETTINGS_MODULE": "notifications.tests.process_settings",
        "REDIS_URL": redis_url,
        "TEST_QUEUE_NAME": database_name,
    }
    command = [sys.executable, "-m", *arguments]
    with subprocess.Popen(command, cwd=settings.BASE_DIR, env=environment, **options) as process:
        try:
            yield
        finally:
            process.kill()


@contextmanager
def start_web_process(redis_url):
    """Yield the server's host and port. Requests wait in the socket's backlog until it is up."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        arguments = ["uvicorn", "config.asgi:application", f"--fd={listener.fileno()}"]
        with start_process(arguments, redis_url, pass_fds=[listener.fileno()]):
            yield f"127.0.0.1:{listener.getsockname()[1]}"


def send_request(address, client, method, path, body=None):
    headers = {
        "Authorization": f"Bearer {get_session_token(client)}",
        "Content-Type": "application/json",
    }
    http = HTTPConnection(address, timeout=TIMEOUT_SECONDS)
    http.request(method, path, body and json.dumps(body), headers | {"Connection": "close"})
    with http.getresponse() as response:
        return response.status, json.load(response)


def put_skipped_visit(address, client, machine):
    body = build_visit(machine, **SKIP_FIELDS)
    status, _ = send_request(address, client, "PUT", f"/visits/{uuid.uuid4()}", body)
    return status


@pytest.mark.skipif(
    not settings.REDIS_URL, reason="Needs a real worker and Redis; REDIS_URL is not set"
)
def test_worker_delivers_a_notification_to_a_socket(machine, driver_client, manager_client):
    register_push_token(manager_client)
    worker_arguments = ["celery", "--app=config", "worker", "--pool=solo", "--without-mingle"]

    with (
        start_process(worker_arguments, settings.REDIS_URL),
        start_web_process(settings.REDIS_URL) as address,
        connect(f"ws://{address}/live", open_timeout=TIMEOUT_SECONDS, proxy=None) as live_socket,
    ):
        live_socket.send(json.dumps({"token": get_session_token(manager_client)}))
        assert json.loads(live_socket.recv(TIMEOUT_SECONDS)) == {"type": "ready"}

        put_skipped_visit(address, driver_client, machine)
        events = [json.loads(live_socket.recv(TIMEOUT_SECONDS)) for _ in range(2)]

    [message] = [event["message"] for event in events if event["type"] == "push"]
    assert (message["title"], message["body"]) == ("Library lobby", "Skipped: Site closed")


def test_visit_saves_and_is_listed_while_redis_is_down(
    machine, driver_client, manager_client, closed_port
):
    with start_web_process(f"redis://127.0.0.1:{closed_port}/0") as address:
        status = put_skipped_visit(address, driver_client, machine)
        _, page = send_request(address, manager_client, "GET", "/notifications")

    assert status == 201
    assert [row["text"] for row in page["results"]] == ["Skipped: Site closed"]
