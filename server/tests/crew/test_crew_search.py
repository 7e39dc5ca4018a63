import pytest

from tests.support.shoots import create_outside_crew


async def search_names(client, query):
    page = await client.get_json("/crew", query=query)
    return [person["name"] for person in page["results"]]


@pytest.mark.parametrize(
    ("query", "expected_names"),
    [
        ("", ["Jon Keller", "Mara Okafor", "Tomás Reyes"]),
        ("keller", ["Jon Keller"]),
        ("TOMAS", ["Tomás Reyes"]),
        ("admin", ["Mara Okafor"]),
        ("member", ["Jon Keller"]),
        ("gaffer", ["Tomás Reyes"]),
        ("bright reyes", ["Tomás Reyes"]),
        ("%", []),
    ],
)
async def test_search_matches_name_role_job_title_and_company(admin, member, query, expected_names):
    await create_outside_crew(admin, name="Tomás Reyes", jobTitle="Gaffer", company="Bright Lamps")

    assert await search_names(member, query) == expected_names


async def test_search_shows_no_one_of_another_workspace(admin, outsider):
    await create_outside_crew(outsider, name="Olga's gaffer")

    assert await search_names(admin, "olga") == []


async def test_search_continues_from_the_cursor(admin, member):
    await create_outside_crew(admin, name="Kim Lund")
    first_page = await admin.get_json("/crew", limit=2)

    page = await admin.get_json("/crew", limit=2, cursor=first_page["nextCursor"])

    assert [person["name"] for person in page["results"]] == ["Mara Okafor"]
    assert page["nextCursor"] is None
