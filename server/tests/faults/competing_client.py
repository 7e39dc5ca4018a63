"""A model of a phone: it retries each write under one key, and keeps a replica."""

import asyncio
from collections import Counter
from uuid import uuid4

import httpx

from tests.support.sync_pages import get_changed_records

RETRY_DELAY_SECONDS = 0.5
MAX_ATTEMPT_COUNT = 120


class CompetingClient:
    def __init__(self, member, api_urls, item_ids, random):
        self.member = member
        self.api_urls = api_urls
        self.item_ids = item_ids
        self.random = random
        self.replica = {}
        self.cursor = None
        self.failure_counts = Counter()
        # What the server acknowledged. It chooses the ids, so a repeated write would add a record.
        self.checkouts = []
        self.open_checkout = None
        self.crew_ids = []

    async def send_request(self, method, path, **options):
        headers = {"Idempotency-Key": uuid4().hex}
        for _ in range(MAX_ATTEMPT_COUNT):
            url = self.random.choice(self.api_urls) + path
            try:
                response = await self.member.request(method, url, headers=headers, **options)
            except httpx.TransportError:
                self.failure_counts["connection"] += 1
            else:
                if not response.is_server_error:
                    return response
                self.failure_counts[response.status_code] += 1
            await asyncio.sleep(RETRY_DELAY_SECONDS)
        raise AssertionError(f"{method} {path} failed {MAX_ATTEMPT_COUNT} times")

    async def check_out_items(self):
        body = {
            "itemIds": self.random.sample(self.item_ids, 3),
            "assigneeId": self.member.id,
            "assigneeType": "member",
        }
        response = await self.send_request("POST", "/checkouts", json=body)
        self.open_checkout = response.json()["checkout"]
        if self.open_checkout:
            self.checkouts.append(self.open_checkout)

    async def return_items(self):
        path = f"/checkouts/{self.open_checkout['id']}/return"
        response = await self.send_request(
            "POST", path, json={"itemIds": self.open_checkout["itemIds"]}
        )
        assert response.json()["rejectedLines"] == []
        self.open_checkout = None

    async def create_outside_crew(self):
        response = await self.send_request("POST", "/outside-crew", json={"name": "Noor Haddad"})
        self.crew_ids.append(response.json()["id"])

    async def pull_changes(self):
        has_more = True
        while has_more:
            response = await self.send_request(
                "GET", "/sync", params={"cursor": self.cursor, "limit": 100}
            )
            page = response.json()
            for collection, changes in page["changes"].items():
                for record in get_changed_records(page["changes"], collection):
                    self.replica[collection, record["id"]] = record
                for record_id in changes["deletedIds"]:
                    self.replica.pop((collection, record_id), None)
            self.cursor, has_more = page["cursor"], page["hasMore"]

    async def run_random_action(self):
        move_items = self.return_items if self.open_checkout else self.check_out_items
        actions = [move_items, move_items, move_items, self.create_outside_crew, self.pull_changes]
        await self.random.choice(actions)()
