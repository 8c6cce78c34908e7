"""Refuses oversized request bodies in front of Django, which spools a body before it checks it."""

import asyncio
import json
from collections.abc import Awaitable, Callable
from contextlib import suppress
from fnmatch import fnmatchcase
from typing import Any

from django.conf import settings
from rest_framework import status

from core.errors import build_error_body

DRAIN_TIMEOUT_SECONDS = 2

Message = dict[str, Any]
Receive = Callable[[], Awaitable[Message]]
Send = Callable[[Message], Awaitable[None]]


class BodySizeLimitMiddleware:
    """ASGI middleware for DATA_UPLOAD_MAX_MEMORY_SIZE and MAX_BODY_BYTES_BY_PATH."""

    def __init__(self, application: Callable[..., Awaitable[None]]) -> None:
        self.application = application

    async def __call__(self, scope: Message, receive: Receive, send: Send) -> None:
        max_bytes = get_max_body_bytes(scope["path"])
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            message = await receive()
            received_bytes += len(message.get("body", b""))
            # On a disconnect, Django discards the body and sends no response.
            return {"type": "http.disconnect"} if received_bytes > max_bytes else message

        declared_bytes = int(dict(scope["headers"]).get(b"content-length", 0))
        if declared_bytes <= max_bytes:
            await self.application(scope, receive_within_limit, send)
        if max(declared_bytes, received_bytes) > max_bytes:
            await send_refusal(receive, send, max_bytes)


def get_max_body_bytes(path: str) -> int:
    for pattern, max_bytes in settings.MAX_BODY_BYTES_BY_PATH.items():
        if fnmatchcase(path, pattern):
            return max_bytes
    return settings.DATA_UPLOAD_MAX_MEMORY_SIZE


async def send_refusal(receive: Receive, send: Send, max_bytes: int) -> None:
    error = build_error_body("request_too_large", f"The request body exceeds {max_bytes} bytes.")
    body = json.dumps(error).encode()
    await send(
        {
            "type": "http.response.start",
            "status": status.HTTP_413_REQUEST_ENTITY_TOO_LARGE,
            "headers": [
                (b"content-type", b"application/json"),
                (b"content-length", b"%d" % len(body)),
            ],
        }
    )
    await send({"type": "http.response.body", "body": body, "more_body": True})
    # Ending the response can close the connection, which a proxy that still sends reports as 502.
    await drain_request_body(receive)
    await send({"type": "http.response.body"})


async def drain_request_body(receive: Receive) -> None:
    with suppress(TimeoutError):
        async with asyncio.timeout(DRAIN_TIMEOUT_SECONDS):
            while (await receive()).get("more_body"):
                pass
