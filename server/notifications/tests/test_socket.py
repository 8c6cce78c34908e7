import uuid

import pytest
from channels.db import database_sync_to_async
from channels.testing import WebsocketCommunicator

from config.asgi import application
from core.tests.factories import MemberFactory, UserFactory, create_client, get_session_token
from notifications import consumers
from notifications.tasks import send_morning_alerts
from notifications.tests.api import register_push_token, upload_skip
from visits.tests.uploads import post_photo, upload_visit

pytestmark = pytest.mark.django_db(transaction=True)

TIMEOUT_SECONDS = 60
UNAUTHORIZED = {"type": "websocket.close", "code": 4401}


async def run_in_thread(function, *args):
    return await database_sync_to_async(function)(*args)


async def receive_types(socket, count):
    return [(await socket.receive_json_from(TIMEOUT_SECONDS))["type"] for _ in range(count)]


def upload_visit_with_photo(client, machine):
    assert post_photo(client, upload_visit(client, machine)["id"]).status_code == 201


def upload_kit(client, machine):
    route_id = machine.route_stops.get().route_id
    body = {"routeId": route_id, "date": "2027-01-11", "status": "draft", "stops": [], "lines": []}
    assert client.put(f"/kits/{uuid.uuid4()}", body).status_code == 201


@pytest.fixture
def other_driver_client(organization):
    return create_client(MemberFactory(organization=organization).user)


@pytest.fixture
async def open_socket():
    """Return a function that opens a socket, and authenticates it if it is given a client."""
    sockets = []

    async def connect(client=None):
        socket = WebsocketCommunicator(application, "/live")
        sockets.append(socket)
        await socket.connect(TIMEOUT_SECONDS)
        if client:
            await socket.send_json_to({"token": get_session_token(client)})
            assert await receive_types(socket, 1) == ["ready"]
        return socket

    yield connect
    for socket in sockets:
        await socket.disconnect(timeout=TIMEOUT_SECONDS)


@pytest.mark.parametrize("text", ['{"token": "unknown"}', '{"token": 1}', "[]", "not JSON"])
async def test_first_message_without_a_valid_token_closes_the_socket(open_socket, text):
    socket = await open_socket()

    await socket.send_to(text)

    assert await socket.receive_output(TIMEOUT_SECONDS) == UNAUTHORIZED


async def test_user_without_an_organization_is_refused(open_socket):
    client = await run_in_thread(lambda: create_client(UserFactory()))
    socket = await open_socket()

    await socket.send_json_to({"token": get_session_token(client)})

    assert await socket.receive_output(TIMEOUT_SECONDS) == UNAUTHORIZED


async def test_socket_without_a_first_message_times_out(open_socket, monkeypatch):
    monkeypatch.setattr(consumers, "AUTHENTICATION_TIMEOUT_SECONDS", 0)

    socket = await open_socket()

    assert (await socket.receive_output(TIMEOUT_SECONDS))["code"] == 4408


async def test_write_sends_a_sync_hint(open_socket, driver_client, manager_client):
    socket = await open_socket(driver_client)

    await run_in_thread(manager_client.post, "/warehouses", {"name": "Depot"})

    assert await socket.receive_json_from(TIMEOUT_SECONDS) == {"type": "sync"}


async def test_visit_sends_a_sync_hint_to_the_machines_driver(
    open_socket, machine, driver_client, manager_client
):
    socket = await open_socket(driver_client)

    await run_in_thread(upload_skip, manager_client, machine)

    assert await receive_types(socket, 1) == ["sync"]


@pytest.mark.parametrize("upload_work", [upload_visit_with_photo, upload_kit])
async def test_drivers_work_sends_a_sync_hint_to_managers_but_not_to_other_drivers(
    open_socket, machine, driver_client, manager_client, other_driver_client, upload_work
):
    manager_socket = await open_socket(manager_client)
    other_socket = await open_socket(other_driver_client)

    await run_in_thread(upload_work, driver_client, machine)
    # Events arrive in order, so a hint would come before the close.
    await run_in_thread(other_driver_client.post, "/auth/logout")

    assert await receive_types(manager_socket, 1) == ["sync"]
    assert await other_socket.receive_output(TIMEOUT_SECONDS) == UNAUTHORIZED


async def test_push_reaches_only_installations_with_a_push_token(
    open_socket, machine, driver_client, manager, manager_client
):
    await run_in_thread(register_push_token, manager_client)
    registered_socket = await open_socket(manager_client)
    other_socket = await open_socket(await run_in_thread(create_client, manager.user))

    await run_in_thread(upload_skip, driver_client, machine)
    await run_in_thread(manager_client.patch, "/notifications", {"read": True})

    assert sorted(await receive_types(registered_socket, 2)) == ["push", "sync"]
    assert await receive_types(other_socket, 2) == ["sync", "notificationsChanged"]


async def test_morning_summary_is_pushed(open_socket, machine, driver_client, time_machine):
    time_machine.move_to("2027-01-11T11:00:00Z")
    await run_in_thread(register_push_token, driver_client)
    socket = await open_socket(driver_client)

    await run_in_thread(send_morning_alerts.run)

    assert await receive_types(socket, 1) == ["sync"]
    assert (await socket.receive_json_from(TIMEOUT_SECONDS))["message"] == {
        "id": "morning-2027-01-11",
        "title": "1 machine needs service",
        "body": "1 overdue.",
        "machineId": None,
        "visitId": None,
    }


async def test_sign_out_closes_only_that_devices_socket(open_socket, manager, manager_client):
    other_client = await run_in_thread(create_client, manager.user)
    socket, other_socket = await open_socket(manager_client), await open_socket(other_client)

    await run_in_thread(manager_client.post, "/auth/logout")
    await run_in_thread(other_client.post, "/warehouses", {"name": "Depot"})

    assert await socket.receive_output(TIMEOUT_SECONDS) == UNAUTHORIZED
    assert await receive_types(other_socket, 1) == ["sync"]


async def test_deactivation_closes_the_socket(open_socket, driver, driver_client, manager_client):
    socket = await open_socket(driver_client)

    await run_in_thread(manager_client.patch, f"/members/{driver.id}", {"active": False})

    assert await socket.receive_output(TIMEOUT_SECONDS) == UNAUTHORIZED


async def test_account_deletion_closes_the_socket(open_socket, driver_client):
    socket = await open_socket(driver_client)

    await run_in_thread(driver_client.delete, "/me")

    assert await socket.receive_output(TIMEOUT_SECONDS) == UNAUTHORIZED
