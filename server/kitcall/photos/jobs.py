"""Copies of an item share one photo, so a file is deleted only when no record refers to it."""

from datetime import timedelta
from pathlib import Path
from uuid import UUID

import anyio
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from kitcall.accounts.models import Workspace
from kitcall.core.clock import get_now
from kitcall.core.context import AppContext
from kitcall.items.models import Item
from kitcall.jobs.definition import Job
from kitcall.photos.storage import build_photo_url, get_photo_directory
from kitcall.repairs.models import RepairTicket

# An upload is stored before the write that refers to it commits.
MIN_FILE_AGE = timedelta(days=1)


async def delete_unused_photos(context: AppContext) -> None:
    async with context.open_session() as session:
        for workspace_id in (await session.exec(select(Workspace.id))).all():
            directory = get_photo_directory(context.settings, workspace_id)
            used_urls = await load_photo_urls(session, workspace_id)
            await anyio.to_thread.run_sync(delete_unused_files, directory, used_urls)


async def load_photo_urls(session: AsyncSession, workspace_id: UUID) -> set[str | None]:
    urls: set[str | None] = set()
    for model in (Item, RepairTicket):
        statement = select(col(model.photo_url)).where(model.workspace_id == workspace_id)
        urls.update(await session.exec(statement.distinct()))
    return urls


def delete_unused_files(directory: Path, used_urls: set[str | None]) -> None:
    max_timestamp = (get_now() - MIN_FILE_AGE).timestamp()
    for path in directory.glob("*"):
        photo_id = path.name.partition(".")[0]
        if build_photo_url(photo_id) not in used_urls and path.stat().st_mtime < max_timestamp:
            path.unlink(missing_ok=True)


JOBS = [Job("delete_unused_photos", delete_unused_photos, timedelta(hours=24))]
