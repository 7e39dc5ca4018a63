"""The demo company, and the helpers with which each area fills it through the HTTP API."""

import json
from dataclasses import dataclass, field
from datetime import date, datetime, time, timedelta
from pathlib import Path
from typing import Any
from zoneinfo import ZoneInfo

import httpx

from kitcall.core.clock import get_today

WORKSPACE_NAME = "Northlight Films"
TIME_ZONE = "Europe/Berlin"
CURRENCY = "EUR"
LOGINS = json.loads((Path(__file__).parents[3] / "dev" / "demoLogins.json").read_text())

Record = dict[str, Any]


@dataclass
class DemoMember:
    """Sends requests as one member. `at` backdates a write; a refusal raises RuntimeError."""

    client: httpx.AsyncClient
    id: str = ""

    async def send(self, method: str, path: str, at: datetime | None = None, **options: Any) -> Any:
        """`options` are those of httpx, such as `json`, `params`, `data` and `files`."""
        headers = {"Occurred-At": at.isoformat()} if at else {}
        response = await self.client.request(method, path, headers=headers, **options)
        if response.is_error:
            raise RuntimeError(f"{method} {path} returned {response.status_code}: {response.text}")
        return response.json() if response.content else None

    async def get(self, path: str, **params: Any) -> Any:
        return await self.send("GET", path, params=params)

    async def post(self, path: str, body: Record | None = None, at: datetime | None = None) -> Any:
        return await self.send("POST", path, at, json=body)

    async def put(self, path: str, body: Record, at: datetime | None = None) -> Any:
        return await self.send("PUT", path, at, json=body)


@dataclass
class Demo:
    # By lower-case first name: mara (the admin), jon, aiko, luca and priya.
    members: dict[str, DemoMember]
    # By asset tag, as they were created.
    items: dict[str, Record] = field(default_factory=dict)
    # By name.
    outside_crew: dict[str, Record] = field(default_factory=dict)
    shoots: dict[str, Record] = field(default_factory=dict)

    @property
    def admin(self) -> DemoMember:
        return self.members["mara"]

    def get_item_id(self, asset_tag: str) -> str:
        return str(self.items[asset_tag]["id"])

    def get_item_ids(self, *asset_tags: str) -> list[str]:
        """Return the ids of these items and of everything inside those that are cases."""
        item_ids = []
        for item_id in map(self.get_item_id, asset_tags):
            content_tags = [
                tag for tag, item in self.items.items() if item["parentCaseId"] == item_id
            ]
            item_ids += [item_id, *self.get_item_ids(*content_tags)]
        return item_ids

    def get_date(self, day_offset: int) -> str:
        """Return the workspace's date `day_offset` days from today, as YYYY-MM-DD."""
        return (get_today(TIME_ZONE) + timedelta(days=day_offset)).isoformat()

    def get_time(self, day_offset: int, clock_time: str = "09:00") -> datetime:
        day = date.fromisoformat(self.get_date(day_offset))
        return datetime.combine(day, time.fromisoformat(clock_time), ZoneInfo(TIME_ZONE))

    async def check_out(
        self, member: DemoMember, asset_tags: list[str], at: datetime | None = None, **fields: Any
    ) -> Record:
        """Check items and their contents out to `member`. `fields` override the request body."""
        body = {
            "itemIds": self.get_item_ids(*asset_tags),
            "assigneeId": member.id,
            "assigneeType": "member",
            **fields,
        }
        checkout: Record = (await member.post("/checkouts", body, at))["checkout"]
        return checkout

    async def return_items(
        self, member: DemoMember, checkout: Record, at: datetime | None = None, **fields: Any
    ) -> None:
        """Return all of `checkout`. `fields` override the request body."""
        body = {"itemIds": checkout["itemIds"], **fields}
        await member.post(f"/checkouts/{checkout['id']}/return", body, at)
