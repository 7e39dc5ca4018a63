from typing import Any

import socketio

from kitcall.accounts.access import authenticate_token
from kitcall.accounts.callers import get_batch_loader
from kitcall.core.context import AppContext
from kitcall.core.errors import UnauthorizedError
from kitcall.realtime.rooms import get_admin_room, get_member_room, get_workspace_room


def add_handshake_handler(context: AppContext) -> None:
    """Authenticate each socket by its token, and choose its rooms on the server."""
    server = context.events.socket_server

    async def handle_connect(session_id: str, environ: dict[str, Any], auth: object = None) -> None:
        token = auth.get("token") if isinstance(auth, dict) else None
        loader = get_batch_loader(context.read_engine)
        try:
            caller = await authenticate_token(context.settings, str(token), loader.load)
        except UnauthorizedError as error:
            raise socketio.exceptions.ConnectionRefusedError(error.code) from error

        await server.enter_room(session_id, get_workspace_room(caller.workspace.id))
        await server.enter_room(session_id, get_member_room(caller.member.id))
        if caller.member.is_admin:
            await server.enter_room(session_id, get_admin_room(caller.workspace.id))

    server.on("connect", handle_connect)
