import socketio


class LocalManager(socketio.AsyncManager):  # type: ignore[misc]
    """Delivers events within one process. Closing a room disconnects its clients."""

    async def close_room(self, room: str, namespace: str) -> None:
        for session_id, _ in list(self.get_participants(namespace, room)):
            await self.server.disconnect(session_id, namespace=namespace, ignore_queue=True)


class RedisManager(socketio.AsyncRedisManager, LocalManager):  # type: ignore[misc]
    """Relays events and room closures through Redis to the LocalManager of every process."""
