import asyncio
import random

import pytest

from tests.support.clients import invite_member
from tests.support.team import count_active_admins

COMMANDS = [
    ("PUT", "/members/{}", {"role": "member"}),
    ("PUT", "/members/{}", {"role": "admin"}),
    ("DELETE", "/members/{}", None),
    ("POST", "/members/{}/restore", None),
    ("DELETE", "/members/{}/account", None),
]


@pytest.mark.parametrize("seed", range(5))
async def test_any_concurrent_commands_leave_an_active_admin(admin, context, seed):
    generator = random.Random(seed)
    team = [admin, *[await invite_member(admin, name=name, role="admin") for name in "AB"]]

    async def send_command(actor):
        method, path, body = generator.choice(COMMANDS)
        await actor.request(method, path.format(generator.choice(team).id), json=body)

    for _ in range(6):
        await asyncio.gather(*map(send_command, team * 2))

        assert await count_active_admins(context, admin.workspace_id) >= 1
