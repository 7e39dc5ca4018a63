from datetime import timedelta
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from kitcall.core.clock import get_now
from kitcall.core.errors import GoneError
from kitcall.core.pagination import Page, PageRequest, fetch_page
from kitcall.core.records import get_record_or_raise
from kitcall.core.tokens import generate_token, hash_token
from kitcall.lockbox.models import LockboxDoc, ShareLink
from kitcall.lockbox.schemas import ShareLinkCreated, ShareLinkPublic
from kitcall.writes.transaction import Transaction

LINK_LIFETIME = timedelta(days=7)


async def list_links(
    session: AsyncSession, workspace_id: UUID, doc_id: UUID, page_request: PageRequest
) -> Page[ShareLinkPublic]:
    await get_record_or_raise(session, LockboxDoc, workspace_id, doc_id)
    statement = select(ShareLink).where(
        ShareLink.workspace_id == workspace_id, ShareLink.doc_id == doc_id
    )
    return await fetch_page(
        session,
        statement,
        ShareLinkPublic,
        page_request,
        sort_fields=("created_at", "id"),
        descending=True,
    )


async def create_link(transaction: Transaction, doc_id: UUID, public_url: str) -> ShareLinkCreated:
    await transaction.get_record_or_raise(LockboxDoc, doc_id)
    token = generate_token()
    now = get_now()
    link = ShareLink(
        workspace_id=transaction.workspace.id,
        doc_id=doc_id,
        token_hash=hash_token(token),
        expires_at=now + LINK_LIFETIME,
        created_by=transaction.member.id,
        created_at=now,
    )
    transaction.save_record(link)
    # The fragment reaches no access log, proxy or Referer header.
    url = f"{public_url}/share#token={token}"
    return ShareLinkCreated(**link.model_dump(), token=token, url=url)


async def revoke_link(transaction: Transaction, link_id: UUID) -> ShareLinkPublic:
    link = await transaction.get_record_or_raise(ShareLink, link_id)
    link.revoked = True
    transaction.save_record(link)
    return ShareLinkPublic.model_validate(link)


async def resolve_token(session: AsyncSession, token: str) -> tuple[ShareLink, LockboxDoc]:
    """Return a valid link and its document. Expired, revoked and unknown tokens look alike."""
    statement = (
        select(ShareLink, LockboxDoc)
        .join(LockboxDoc)
        .where(
            ShareLink.token_hash == hash_token(token),
            ShareLink.expires_at > get_now(),
            ~col(ShareLink.revoked),
        )
    )
    row = (await session.exec(statement)).first()
    if row is None:
        raise GoneError("link_expired", "link expired")
    return row
