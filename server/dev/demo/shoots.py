from typing import NamedTuple

from dev.demo.company import LOGINS, Demo, Record

KIT_TAGS = {
    "Camera kit A": ["K-0003", "L-0108", "R-0002", "M-0016", "D-0004", "D-0005"],
    "Sound kit": ["K-0004"],
    "Interview kit": ["C-0007", "L-0111", "R-0001", "G-0033", "S-0021", "S-0029"],
    "Cinema kit": ["C-0001", "K-0005", "R-0003", "R-0023", "M-0013"],
    "Lighting kit": ["K-0006", "G-0004", "G-0005", "G-0031", "R-0009", "R-0010"],
    "Run-and-gun kit": ["K-0001", "S-0022"],
}


class ShootPlan(NamedTuple):
    name: str
    start_day: int
    end_day: int
    location: str
    crew_names: list[str]
    kit_names: list[str]
    travel_rate: str = "0"


SHOOT_PLANS = [
    ShootPlan("Winter campaign", -8, -6, "Studio 2", ["aiko", "priya"], ["Cinema kit"]),
    ShootPlan(
        "Harbour documentary",
        -1,
        1,
        "Pier 9",
        ["mara", "jon", "aiko", "luca", "Tomas Lindqvist"],
        ["Camera kit A", "Sound kit"],
        travel_rate="85",
    ),
    ShootPlan(
        "Studio promo",
        4,
        5,
        "Studio 1",
        ["aiko", "jon", "priya"],
        ["Interview kit", "Lighting kit"],
    ),
    ShootPlan(
        "Alpine commercial",
        9,
        13,
        "Garmisch-Partenkirchen",
        ["mara", "aiko", "priya", "Noor Haddad", "Felix Wagner"],
        ["Cinema kit", "Lighting kit", "Sound kit"],
        travel_rate="140",
    ),
    ShootPlan("Orchestra live stream", 13, 13, "Concert hall", ["luca", "jon"], ["Sound kit"]),
    ShootPlan(
        "Founder interviews", 24, 25, "Leipzig", ["mara", "luca"], ["Run-and-gun kit"], "62.50"
    ),
]


async def seed(demo: Demo) -> None:
    """Add the demo company's shoots, kits and pickups, and the crew's job titles."""
    for member, login in zip(demo.members.values(), LOGINS["members"], strict=True):
        await member.put("/me", {"jobTitle": login["jobTitle"]})
    kits = {
        name: await demo.admin.post(
            "/kits", {"name": name, "itemIds": [demo.get_item_id(tag) for tag in asset_tags]}
        )
        for name, asset_tags in KIT_TAGS.items()
    }
    for plan in SHOOT_PLANS:
        demo.shoots[plan.name] = await create_shoot(demo, plan, kits)
    await create_checkouts(demo, kits)


async def create_shoot(demo: Demo, plan: ShootPlan, kits: dict[str, Record]) -> Record:
    person_ids = {name: member.id for name, member in demo.members.items()}
    person_ids |= {name: person["id"] for name, person in demo.outside_crew.items()}
    body = {
        "name": plan.name,
        "start": demo.get_date(plan.start_day),
        "end": demo.get_date(plan.end_day),
        "location": plan.location,
        "crewIds": [person_ids[name] for name in plan.crew_names],
        "kitIds": [kits[name]["id"] for name in plan.kit_names],
        "travelRatePerDay": plan.travel_rate,
    }
    shoot: Record = await demo.admin.post("/shoots", body)
    return shoot


async def create_checkouts(demo: Demo, kits: dict[str, Record]) -> None:
    aiko = demo.members["aiko"]
    returned_pickup = await demo.check_out(
        aiko,
        KIT_TAGS["Cinema kit"],
        demo.get_time(-8, "07:10"),
        shootId=demo.shoots["Winter campaign"]["id"],
        kitId=kits["Cinema kit"]["id"],
    )
    await demo.return_items(aiko, returned_pickup, demo.get_time(-6, "19:05"))

    harbour_fields = {
        "shootId": demo.shoots["Harbour documentary"]["id"],
        "dueAt": demo.get_time(2, "12:00").isoformat(),
    }
    await demo.check_out(
        demo.admin,
        KIT_TAGS["Camera kit A"],
        demo.get_time(-1, "07:20"),
        kitId=kits["Camera kit A"]["id"],
        **harbour_fields,
    )
    await demo.check_out(
        demo.members["jon"], ["P-0016", "G-0020"], demo.get_time(-1, "07:45"), **harbour_fields
    )
