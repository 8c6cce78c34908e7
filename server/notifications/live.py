"""Events for open sockets. They are hints: an event that cannot be sent is dropped."""

from functools import partial
from typing import Any, Literal
from uuid import UUID

from asgiref.sync import async_to_sync
from channels.layers import get_channel_layer
from django.db import transaction

from core.circuit_breaker import call_redis

# The row_id of "managers" is their organization's id.
GroupKind = Literal["organization", "managers", "member", "session"]


def get_group_name(kind: GroupKind, row_id: UUID) -> str:
    return f"{kind}.{row_id}"


def send_to_sockets(kind: GroupKind, row_id: UUID, content: dict[str, Any]) -> None:
    """Send content to the group's sockets after the commit."""
    event = {"type": "forward.content", "content": content}
    transaction.on_commit(partial(send_event, get_group_name(kind, row_id), event))


def close_sockets(kind: GroupKind, row_id: UUID) -> None:
    """Close the group's sockets after the commit."""
    event = {"type": "revoke.access"}
    transaction.on_commit(partial(send_event, get_group_name(kind, row_id), event))


def send_event(group_name: str, event: dict[str, Any]) -> None:
    call_redis(lambda: async_to_sync(get_channel_layer().group_send)(group_name, event))
