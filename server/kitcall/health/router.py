from typing import Literal

from fastapi import APIRouter
from sqlmodel import select

from kitcall.core.dependencies import SessionDep
from kitcall.core.schemas import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"]


@router.get("/health")
async def check_health(session: SessionDep) -> Health:
    """Respond with 200 if the database answers, and with 503 if it does not."""
    await session.exec(select(1))
    return Health(status="ok")
