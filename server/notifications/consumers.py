import asyncio
import json
from typing import Any

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncJsonWebsocketConsumer

from accounts.authentication import find_active_session
from notifications.live import get_group_name

AUTHENTICATION_TIMEOUT_SECONDS = 10
CLOSE_CODE_UNAUTHORIZED = 4401
CLOSE_CODE_TIMEOUT = 4408


def parse_token(text: str | None) -> str | None:
    try:
        token = json.loads(text or "")["token"]
    except (KeyError, RecursionError, TypeError, ValueError):
        return None
    return token if isinstance(token, str) and token.isascii() else None


def find_group_names(token: str | None) -> list[str]:
    """Return the groups that token may join: none unless it belongs to an active member."""
    session = find_active_session(token) if token else None
    if session is None or not hasattr(session.user, "member"):
        return []
    member = session.user.member
    group_names = [
        get_group_name("organization", member.organization_id),
        get_group_name("member", member.id),
        get_group_name("session", session.id),
    ]
    # The app reconnects after a change of role.
    if member.is_manager:
        group_names.append(get_group_name("managers", member.organization_id))
    return group_names


class LiveConsumer(AsyncJsonWebsocketConsumer):  # type: ignore[misc]  # Channels has no types.
    """The app's socket. Its first message is {"token": …}, because URLs end up in access logs."""

    groups: list[str]
    has_received_message = False

    async def connect(self) -> None:
        self.timeout_task = asyncio.create_task(self.close_after_timeout())
        await self.accept()

    async def disconnect(self, code: int) -> None:
        self.timeout_task.cancel()

    async def close_after_timeout(self) -> None:
        await asyncio.sleep(AUTHENTICATION_TIMEOUT_SECONDS)
        await self.close(CLOSE_CODE_TIMEOUT)

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        if self.has_received_message:
            return
        self.has_received_message = True
        self.timeout_task.cancel()
        # The base class leaves self.groups on disconnect.
        self.groups = await database_sync_to_async(find_group_names)(parse_token(text_data))
        if not self.groups:
            await self.close(CLOSE_CODE_UNAUTHORIZED)
            return
        for group_name in self.groups:
            await self.channel_layer.group_add(group_name, self.channel_name)
        await self.send_json({"type": "ready"})

    async def forward_content(self, event: dict[str, Any]) -> None:
        await self.send_json(event["content"])

    async def revoke_access(self, event: dict[str, Any]) -> None:
        await self.close(CLOSE_CODE_UNAUTHORIZED)
        # Stops the consumer, so that events queued behind this one are not sent after the close.
        await self.websocket_disconnect({"code": CLOSE_CODE_UNAUTHORIZED})
