import csv
from pathlib import Path

from dev.demo.company import Demo
from dev.demo.maintenance import create_finished_repairs, create_notes, create_open_repairs

# A case comes before its contents.
ITEM_ROWS = list(
    csv.DictReader(Path(__file__).with_name("items.csv").read_text("utf-8").splitlines())
)

OUTSIDE_CREW = [
    {
        "name": "Tomas Lindqvist",
        "company": "Lindqvist Aerial",
        "jobTitle": "Drone pilot",
        "phone": "+49 30 23125 101",
        "email": "tomas@lindqvist.example",
    },
    {"name": "Noor Haddad", "jobTitle": "Steadicam operator", "phone": "+49 30 23125 102"},
    {"name": "Felix Wagner", "company": "Spree Grip", "jobTitle": "Key grip"},
]


async def seed(demo: Demo) -> None:
    """Add the demo company's items, outside crew, checkouts, repairs and notes."""
    await create_items(demo)
    for person in OUTSIDE_CREW:
        demo.outside_crew[person["name"]] = await demo.admin.post("/outside-crew", person)
    await link_codes(demo)
    await create_finished_repairs(demo)
    await create_closed_checkouts(demo)
    await create_open_checkouts(demo)
    await create_open_repairs(demo)
    await create_notes(demo)


async def create_items(demo: Demo) -> None:
    for row in ITEM_ROWS:
        body = {name: value for name, value in row.items() if value}
        if case_tag := body.pop("caseTag", None):
            body["parentCaseId"] = demo.get_item_id(case_tag)
        demo.items[row["assetTag"]] = await demo.admin.post("/items", body, demo.get_time(-90))


async def link_codes(demo: Demo) -> None:
    for asset_tag, uid in [("C-0007", "04A224B2C35E80"), ("K-0001", "04B91C6AD27F81")]:
        await demo.admin.put(f"/items/{demo.get_item_id(asset_tag)}/nfc-tag", {"uid": uid})
    for code in ("036000291452", "https://assets.northlight.example/hardware/118"):
        await demo.admin.post(f"/items/{demo.get_item_id('C-0007')}/codes", {"code": code})


async def create_closed_checkouts(demo: Demo) -> None:
    for name, asset_tags, start_day, end_day in [
        ("aiko", ["C-0001", "K-0005", "R-0003", "M-0013"], -26, -22),
        ("jon", ["G-0004", "G-0005", "K-0006"], -19, -17),
        ("priya", ["C-0007", "L-0108", "K-0001"], -14, -12),
        ("luca", ["K-0004", "S-0022"], -9, -8),
        ("mara", ["C-0007", "L-0110", "R-0001"], -5, -2),
    ]:
        member = demo.members[name]
        due_at = demo.get_time(end_day, "18:00").isoformat()
        started_at = demo.get_time(start_day, "07:10")
        checkout = await demo.check_out(member, asset_tags, started_at, dueAt=due_at)
        await demo.return_items(member, checkout, demo.get_time(end_day, "17:42"))


async def create_open_checkouts(demo: Demo) -> None:
    for name, asset_tags, start_day, due_day in [
        ("mara", ["L-0112"], -4, -1),
        ("mara", ["C-0008", "S-0023"], -1, 4),
        ("jon", ["G-0031", "G-0035", "R-0007", "R-0008", "L-0110"], -1, 2),
    ]:
        due_at = demo.get_time(due_day, "18:00").isoformat()
        started_at = demo.get_time(start_day, "08:05")
        await demo.check_out(demo.members[name], asset_tags, started_at, dueAt=due_at)

    aiko = demo.members["aiko"]
    partial_checkout = await demo.check_out(
        aiko,
        ["C-0004", "L-0113", "R-0004"],
        demo.get_time(-6, "10:30"),
        dueAt=demo.get_time(-2, "18:00").isoformat(),
    )
    returned_ids = demo.get_item_ids("C-0004", "L-0113")
    await demo.return_items(
        aiko, partial_checkout, demo.get_time(-2, "16:20"), itemIds=returned_ids
    )

    await demo.check_out(
        demo.admin,
        ["K-0007"],
        demo.get_time(-2, "14:15"),
        assigneeId=demo.outside_crew["Tomas Lindqvist"]["id"],
        assigneeType="crew",
        dueAt=demo.get_time(5, "12:00").isoformat(),
    )
