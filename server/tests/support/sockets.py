import asyncio
from contextlib import asynccontextmanager

import socketio

EVENT_TIMEOUT_SECONDS = 30


class RecordingSocket(socketio.AsyncClient):
    """Records each event as a (name, data) pair, and a disconnection as ("disconnect", reason)."""

    def __init__(self):
        super().__init__(reconnection=False, handle_sigint=False)
        self.events = asyncio.Queue()
        self.on("*", lambda name, data: self.events.put_nowait((name, data)))
        self.on("disconnect", lambda reason: self.events.put_nowait(("disconnect", reason)))

    async def receive_event(self):
        return await asyncio.wait_for(self.events.get(), EVENT_TIMEOUT_SECONDS)

    async def wait_for_event(self, expected_name):
        """Return the data of the next event named `expected_name`, and skip those before it."""
        while True:
            name, data = await self.receive_event()
            if name == expected_name:
                return data


@asynccontextmanager
async def connect_socket(url, token):
    socket = RecordingSocket()
    try:
        await socket.connect(
            url, auth={"token": token}, transports=["websocket"], wait_timeout=EVENT_TIMEOUT_SECONDS
        )
        yield socket
    finally:
        await socket.disconnect()
