"""Events for open sockets. They are hints: an event that cannot be sent is dropped."""

import asyncio
import logging
from functools import partial
from typing import Any, Literal
from uuid import UUID

from asgiref.sync import async_to_sync
from channels.layers import get_channel_layer
from django.conf import settings
from django.db import transaction
from redis import RedisError

logger = logging.getLogger(__name__)

GroupKind = Literal["organization", "member", "session"]


def get_group_name(kind: GroupKind, row_id: UUID) -> str:
    return f"{kind}.{row_id}"


def send_to_sockets(kind: GroupKind, row_id: UUID, content: dict[str, Any]) -> None:
    """Send content to the sockets of an organization, member or session after the commit."""
    event = {"type": "forward.content", "content": content}
    transaction.on_commit(partial(send_event, get_group_name(kind, row_id), event))


def close_sockets(kind: GroupKind, row_id: UUID) -> None:
    """Close the sockets of an organization, member or session after the commit."""
    event = {"type": "revoke.access"}
    transaction.on_commit(partial(send_event, get_group_name(kind, row_id), event))


def send_event(group_name: str, event: dict[str, Any]) -> None:
    try:
        # The layer sends one event at a time, so its socket timeout alone would add up.
        async_to_sync(asyncio.wait_for)(
            get_channel_layer().group_send(group_name, event), settings.REDIS_TIMEOUT_SECONDS
        )
    except (RedisError, OSError) as error:
        logger.warning("Dropped an event for %s: %r", group_name, error)
