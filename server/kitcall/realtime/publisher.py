import asyncio
import logging
from collections.abc import Coroutine
from dataclasses import dataclass
from typing import Any
from uuid import UUID

import socketio

from kitcall.realtime.rooms import get_member_room

logger = logging.getLogger(__name__)

PUBLISH_TIMEOUT_SECONDS = 3


@dataclass(frozen=True)
class Event:
    name: str
    room: str
    data: dict[str, Any]


class EventPublisher:
    """Emits Socket.IO events in the background, so that no response waits for Redis.

    A lost event loses no data: clients also pull on a timer and on each connection.
    """

    def __init__(self, client_manager: socketio.AsyncManager) -> None:
        self.socket_server = socketio.AsyncServer(
            async_mode="asgi",
            client_manager=client_manager,
            transports=["websocket"],
            # The handshake carries a bearer token and no cookie, so its origin grants nothing.
            cors_allowed_origins=[],
        )
        self._tasks: set[asyncio.Task[None]] = set()

    def publish_event(self, event: Event) -> None:
        self._start_task(self.socket_server.emit(event.name, event.data, room=event.room))

    def disconnect_member(self, member_id: UUID) -> None:
        """Close the member's sockets on every API process."""
        self._start_task(self.socket_server.close_room(get_member_room(member_id)))

    async def close(self) -> None:
        """Wait for the events that are still being published."""
        await asyncio.gather(*self._tasks)

    def _start_task(self, publication: Coroutine[Any, Any, None]) -> None:
        task = asyncio.create_task(self._publish(publication))
        self._tasks.add(task)
        task.add_done_callback(self._tasks.discard)

    async def _publish(self, publication: Coroutine[Any, Any, None]) -> None:
        try:
            await asyncio.wait_for(publication, PUBLISH_TIMEOUT_SECONDS)
        except Exception:
            logger.warning("Publishing a realtime event failed", exc_info=True)
