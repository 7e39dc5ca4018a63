from uuid import UUID

from pydantic import TypeAdapter
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from kitcall.accounts.models import Member
from kitcall.core.cursors import decode_cursor, encode_cursor
from kitcall.core.pagination import Page, PageRequest
from kitcall.core.text import fold_text, split_search_terms
from kitcall.crew.models import OutsideCrew, PersonType
from kitcall.crew.schemas import PersonPublic

SortKey = tuple[str, UUID]

CURSOR_ADAPTER: TypeAdapter[SortKey] = TypeAdapter(SortKey)
# Folding can expand a name, and the sort key must fit in a cursor.
MAX_SORT_NAME_LENGTH = 100


async def search_people(
    session: AsyncSession, workspace_id: UUID, page_request: PageRequest, *, query: str
) -> Page[PersonPublic]:
    """Return the people whose name, role, job title or company contain every term, by name.

    The matching runs here and not in SQL: a workspace has few people, in two tables.
    """
    terms = split_search_terms(query)
    people = [
        person for person in await load_people(session, workspace_id) if match_terms(person, terms)
    ]
    if page_request.cursor:
        last_key = decode_cursor(CURSOR_ADAPTER, page_request.cursor)
        people = [person for person in people if get_sort_key(person) > last_key]

    results = sorted(people, key=get_sort_key)[: page_request.limit]
    has_more = len(people) > len(results)
    next_cursor = encode_cursor(CURSOR_ADAPTER, get_sort_key(results[-1])) if has_more else None
    return Page(results=results, next_cursor=next_cursor)


async def load_people(session: AsyncSession, workspace_id: UUID) -> list[PersonPublic]:
    members = await session.exec(
        select(Member).where(Member.workspace_id == workspace_id, col(Member.is_active))
    )
    crew = await session.exec(select(OutsideCrew).where(OutsideCrew.workspace_id == workspace_id))
    return [
        *(
            PersonPublic(**member.model_dump(), type=PersonType.MEMBER, company=None, phone=None)
            for member in members
        ),
        *(PersonPublic(**person.model_dump(), type=PersonType.CREW, role=None) for person in crew),
    ]


def match_terms(person: PersonPublic, terms: list[str]) -> bool:
    fields = (person.name, person.role, person.job_title, person.company)
    search_text = fold_text("\n".join(field for field in fields if field))
    return all(term in search_text for term in terms)


def get_sort_key(person: PersonPublic) -> SortKey:
    return fold_text(person.name)[:MAX_SORT_NAME_LENGTH], person.id
