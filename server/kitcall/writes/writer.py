"""Runs a request's write exactly once for each Idempotency-Key."""

import hashlib
import json
from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import datetime
from typing import Annotated, TypeVar

from fastapi import Depends, Header, Request, Response
from sqlalchemy import bindparam, insert, select
from sqlmodel.ext.asyncio.session import AsyncSession

from kitcall.accounts.callers import Caller
from kitcall.accounts.dependencies import CallerDep
from kitcall.core.clock import get_now
from kitcall.core.dependencies import SessionDep, get_context
from kitcall.core.errors import ConflictError, InvalidInputError
from kitcall.core.fields import Timestamp
from kitcall.core.rows import get_table
from kitcall.core.schemas import ApiModel
from kitcall.writes.lifecycle import begin_write, commit_write
from kitcall.writes.models import AppliedOperation
from kitcall.writes.queueing import queue_write
from kitcall.writes.transaction import WORKSPACE_ID, Transaction

ResultT = TypeVar("ResultT", bound=ApiModel | None)


OPERATIONS = get_table(AppliedOperation)
INSERT_OPERATION = insert(OPERATIONS).values(workspace_id=WORKSPACE_ID)
SELECT_OPERATION = select(OPERATIONS).where(
    OPERATIONS.c.workspace_id == WORKSPACE_ID,
    OPERATIONS.c.client_op_id == bindparam("client_op_id"),
)


@dataclass(frozen=True)
class Writer:
    request: Request
    session: AsyncSession
    caller: Caller
    client_op_id: str | None
    occurred_at: datetime | None

    async def run(
        self,
        operation: Callable[[Transaction], Awaitable[ResultT]],
        *,
        is_conflict: Callable[[ResultT], bool] | None = None,
        upload_fingerprint: bytes | None = None,
        has_secret_response: bool = False,
    ) -> Response:
        """Run `operation` under the workspace's lock, commit, and respond with its result.

        The status is the route's, or 409 if `is_conflict` holds for the result.
        A multipart route passes `upload_fingerprint`, which identifies its payload.
        """
        request_hash = await self._hash_request(upload_fingerprint)
        async with queue_write(self.session, self.caller.workspace.id):
            transaction = await begin_write(
                self.session,
                self.caller.workspace,
                actor=self.caller.member,
                occurred_at=self.occurred_at,
                client_op_id=self.client_op_id,
            )
            if applied_operation := await self._get_applied_operation(transaction):
                return self._replay_response(applied_operation, request_hash)

            result = await operation(transaction)
            body = b"" if result is None else result.model_dump_json().encode()
            route_status_code = self.request.scope["route"].status_code or 200
            status_code = 409 if is_conflict and is_conflict(result) else route_status_code

            if self.client_op_id is not None:
                await transaction.execute(
                    INSERT_OPERATION,
                    client_op_id=self.client_op_id,
                    member_id=self.caller.member.id,
                    request_hash=request_hash,
                    status_code=status_code,
                    response_body=None if has_secret_response else body,
                    created_at=get_now(),
                )
            await commit_write(await get_context(self.request), transaction)
        return build_response(status_code, body)

    async def _hash_request(self, upload_fingerprint: bytes | None) -> bytes:
        payload = upload_fingerprint
        if payload is None:
            has_body = self.request.scope["route"].body_field and await self.request.body()
            body = await self.request.json() if has_body else None
            payload = json.dumps(body, sort_keys=True).encode()
        target = f"{self.request.method} {self.request.url.path}?{self.request.url.query} "
        return hashlib.sha256(target.encode() + payload).digest()

    async def _get_applied_operation(self, transaction: Transaction) -> AppliedOperation | None:
        if self.client_op_id is None:
            return None
        row = (await transaction.execute(SELECT_OPERATION, client_op_id=self.client_op_id)).first()
        return AppliedOperation(**row._asdict()) if row else None

    def _replay_response(self, operation: AppliedOperation, request_hash: bytes) -> Response:
        if operation.member_id != self.caller.member.id or operation.request_hash != request_hash:
            message = f"Idempotency-Key {self.client_op_id} was used for another request"
            raise InvalidInputError("idempotency_key_reused", message)
        if operation.response_body is None:
            message = "the request was already applied; its secret response is not stored"
            raise ConflictError("already_applied", message)
        return build_response(operation.status_code, operation.response_body)


def build_response(status_code: int, body: bytes) -> Response:
    return Response(body, status_code, media_type="application/json" if body else None)


async def get_writer(
    request: Request,
    session: SessionDep,
    caller: CallerDep,
    idempotency_key: Annotated[
        str | None, Header(max_length=128, pattern=r"^[!-~]+$", description="The clientOpId.")
    ] = None,
    occurred_at: Annotated[Timestamp | None, Header(description="When the user acted.")] = None,
) -> Writer:
    return Writer(request, session, caller, idempotency_key, occurred_at)


WriterDep = Annotated[Writer, Depends(get_writer)]
