"""Runs real web and worker processes on the test database, with Redis up and down."""

import json
import os
import uuid
from http.client import HTTPConnection
from urllib.parse import urlsplit

import pytest
from django.conf import settings
from django.db import connection
from websockets.sync.client import connect

from core.tests.factories import get_session_token
from core.tests.processes import start_process, start_web_process
from notifications.tests.api import SKIP_FIELDS, register_push_token
from visits.tests.uploads import build_visit

pytestmark = pytest.mark.django_db(transaction=True)

TIMEOUT_SECONDS = 120


def build_environment(redis_url):
    database_name = connection.settings_dict["NAME"]
    url = urlsplit(os.environ["DATABASE_URL"])
    return os.environ | {
        "DATABASE_URL": f"{url.scheme}://{url.netloc}/{database_name}?{url.query}",
        "DJANGO_SETTINGS_MODULE": "notifications.tests.process_settings",
        "REDIS_URL": redis_url,
        "TEST_QUEUE_NAME": database_name,
    }


def send_request(port, client, method, path, body=None):
    headers = {
        "Authorization": f"Bearer {get_session_token(client)}",
        "Content-Type": "application/json",
    }
    http = HTTPConnection("127.0.0.1", port, timeout=TIMEOUT_SECONDS)
    http.request(method, path, body and json.dumps(body), headers | {"Connection": "close"})
    with http.getresponse() as response:
        return response.status, json.load(response)


def open_live_socket(port):
    return connect(f"ws://127.0.0.1:{port}/live", open_timeout=TIMEOUT_SECONDS, proxy=None)


def put_skipped_visit(port, client, machine):
    body = build_visit(machine, **SKIP_FIELDS)
    status, _ = send_request(port, client, "PUT", f"/visits/{uuid.uuid4()}", body)
    return status


@pytest.mark.skipif(
    not settings.REDIS_URL, reason="Needs a real worker and Redis; REDIS_URL is not set"
)
def test_worker_delivers_a_notification_to_a_socket(machine, driver_client, manager_client):
    register_push_token(manager_client)
    environment = build_environment(settings.REDIS_URL)
    worker_arguments = ["celery", "--app=config", "worker", "--pool=solo", "--without-mingle"]

    with (
        start_process(worker_arguments, env=environment),
        start_web_process(env=environment) as port,
        open_live_socket(port) as live_socket,
    ):
        live_socket.send(json.dumps({"token": get_session_token(manager_client)}))
        assert json.loads(live_socket.recv(TIMEOUT_SECONDS)) == {"type": "ready"}

        put_skipped_visit(port, driver_client, machine)
        events = [json.loads(live_socket.recv(TIMEOUT_SECONDS)) for _ in range(2)]

    [message] = [event["message"] for event in events if event["type"] == "push"]
    assert (message["title"], message["body"]) == ("Library lobby", "Skipped: Site closed")


def test_visit_saves_and_is_listed_while_redis_is_down(
    machine, driver_client, manager_client, closed_port
):
    with start_web_process(env=build_environment(f"redis://127.0.0.1:{closed_port}/0")) as port:
        status = put_skipped_visit(port, driver_client, machine)
        _, page = send_request(port, manager_client, "GET", "/notifications")

    assert status == 201
    assert [row["text"] for row in page["results"]] == ["Skipped: Site closed"]
