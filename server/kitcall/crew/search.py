from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import bindparam, literal, null, select, tuple_, union_all
from sqlmodel.ext.asyncio.session import AsyncSession

from kitcall.accounts.models import Member
from kitcall.core.cursors import decode_cursor, encode_cursor
from kitcall.core.fields import Line
from kitcall.core.pagination import Page, PageRequest
from kitcall.core.rows import RowValues, convert_rows, fetch_row_values, get_table
from kitcall.core.text import fold_text, split_search_terms
from kitcall.crew.models import OutsideCrew, PersonType
from kitcall.crew.schemas import PersonPublic

SortKey = tuple[Line, UUID]

CURSOR_ADAPTER: TypeAdapter[SortKey] = TypeAdapter(SortKey)

MEMBER = get_table(Member).c
CREW = get_table(OutsideCrew).c
PEOPLE = union_all(
    select(
        *MEMBER["id", "name", "job_title", "email", "role"],
        literal(PersonType.MEMBER.value).label("type"),
        null().label("company"),
        null().label("phone"),
    ).where(MEMBER.workspace_id == bindparam("workspace_id"), MEMBER.is_active),
    select(
        *CREW["id", "name", "job_title", "email"],
        null(),
        literal(PersonType.CREW.value),
        *CREW["company", "phone"],
    ).where(CREW.workspace_id == bindparam("workspace_id")),
).subquery()
SELECT_PEOPLE = select(PEOPLE).order_by(PEOPLE.c.name, PEOPLE.c.id)


async def search_people(
    session: AsyncSession, workspace_id: UUID, page_request: PageRequest, *, query: str
) -> Page[PersonPublic]:
    """Return the people whose name, role, job title or company contain every term, by name.

    The matching runs here and not in SQL: a workspace has few people, in two tables.
    """
    terms = split_search_terms(query)
    statement = SELECT_PEOPLE if terms else SELECT_PEOPLE.limit(page_request.limit + 1)
    if page_request.cursor:
        last_key = decode_cursor(CURSOR_ADAPTER, page_request.cursor)
        statement = statement.where(tuple_(PEOPLE.c.name, PEOPLE.c.id) > last_key)
    people = await fetch_row_values(session, statement, {"workspace_id": workspace_id})
    if terms:
        people = [person for person in people if match_terms(person, terms)]

    results = people[: page_request.limit]
    has_more = len(people) > len(results)
    next_cursor = encode_cursor(CURSOR_ADAPTER, get_sort_key(results[-1])) if has_more else None
    return Page(results=convert_rows(PersonPublic, results), next_cursor=next_cursor)


def match_terms(person: RowValues, terms: list[str]) -> bool:
    fields = (person[name] for name in ("name", "role", "job_title", "company"))
    search_text = fold_text("\n".join(field for field in fields if field))
    return all(term in search_text for term in terms)


def get_sort_key(person: RowValues) -> SortKey:
    return person["name"], person["id"]
