import json
import uuid

import pytest
from asgiref.testing import ApplicationCommunicator

from config.asgi import application

TIMEOUT_SECONDS = 60

pytestmark = pytest.mark.django_db


async def post_chunks(path, chunks, headers=()):
    """Return the status and error code of the response. Only an empty chunk ends the body."""
    scope = {"type": "http", "method": "POST", "path": path, "headers": headers}
    communicator = ApplicationCommunicator(application, scope)
    for chunk in chunks:
        await communicator.send_input(
            {"type": "http.request", "body": chunk, "more_body": bool(chunk)}
        )
    start = await communicator.receive_output(TIMEOUT_SECONDS)
    body = await communicator.receive_output(TIMEOUT_SECONDS)
    await communicator.send_input({"type": "http.disconnect"})
    await communicator.wait(TIMEOUT_SECONDS)
    return start["status"], json.loads(body["body"])["errors"][0]["code"]


@pytest.mark.parametrize(
    ("path", "byte_count"),
    [
        ("/products", 2_000_001),
        (f"/visits/{uuid.UUID(int=1)}/photos", 10_000_001),
        ("/imports/upload", 31_000_001),
    ],
)
async def test_declared_length_above_the_limit_is_refused_before_the_body_arrives(path, byte_count):
    headers = [(b"content-length", str(byte_count).encode())]

    assert await post_chunks(path, [], headers) == (413, "request_too_large")


async def test_chunked_body_is_refused_when_it_passes_the_limit():
    assert await post_chunks("/products", [b" " * 2_000_000, b" "]) == (413, "request_too_large")


async def test_body_at_the_limit_reaches_the_view():
    assert await post_chunks("/products", [b" " * 2_000_000, b""]) == (401, "not_authenticated")


async def test_photo_may_exceed_the_default_limit():
    path = f"/visits/{uuid.UUID(int=1)}/photos"

    assert await post_chunks(path, [b" " * 10_000_000, b""]) == (401, "not_authenticated")
