"""The demo company's repair tickets and gear notes."""

from dev.demo.company import Demo


async def create_finished_repairs(demo: Demo) -> None:
    await create_ticket(demo, "jon", "C-0007", "Loose SDI port", -34, "fixed")
    await create_ticket(demo, "aiko", "C-0010", "Water inside the lens housing", -45, "scrapped")


async def create_open_repairs(demo: Demo) -> None:
    await create_ticket(demo, "priya", "M-0015", "Cracked screen", -3, "in_progress")
    await create_ticket(demo, "luca", "S-0025", "Input 3 crackles with phantom power", -1, "open")
    await create_ticket(demo, "jon", "G-0025", "Barn door hinge is bent", -6, "open")


async def create_ticket(
    demo: Demo, name: str, asset_tag: str, issue: str, day_offset: int, status: str
) -> None:
    body = {"itemId": demo.get_item_id(asset_tag), "issue": issue}
    ticket = await demo.members[name].post("/tickets", body, demo.get_time(day_offset, "16:40"))
    changed_at = demo.get_time(day_offset + 1, "11:15")
    await demo.admin.put(f"/tickets/{ticket['id']}", {"status": status}, changed_at)


async def create_notes(demo: Demo) -> None:
    for name, asset_tag, text, day_offset in [
        ("priya", "C-0007", "Firmware is on 5.0. The show LUT is in user slot 2.", -12),
        ("mara", "C-0007", "The top handle screw works loose. Check it before handheld work.", -2),
        ("luca", "S-0022", "The foam windshield is in the side pocket of the sound bag.", -8),
    ]:
        path = f"/items/{demo.get_item_id(asset_tag)}/notes"
        await demo.members[name].post(path, {"text": text}, demo.get_time(day_offset, "17:50"))
