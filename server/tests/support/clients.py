from uuid import uuid4

import httpx

from tests.support.sync_pages import get_changed_records

PASSWORD = "correct horse battery"


class MemberClient(httpx.AsyncClient):
    """An HTTP client that is signed in. `target` is an ASGI app or a server's URL."""

    def __init__(self, target, token=None):
        is_url = isinstance(target, str)
        super().__init__(
            base_url=target if is_url else "http://api",
            transport=None if is_url else httpx.ASGITransport(target),
            headers={"Authorization": f"Bearer {token}"} if token else {},
            timeout=30,
        )
        self.target = target
        self.token = token

    async def get_json(self, path, **params):
        return read_json(await self.get(path, params=params))

    async def post_json(self, path, body=None):
        return read_json(await self.post(path, json=body))

    async def put_json(self, path, body):
        return read_json(await self.put(path, json=body))

    async def pull_collection(self, collection):
        """Return the records of `collection` in a full pull."""
        page = await self.get_json("/sync")
        return get_changed_records(page["changes"], collection)


def read_json(response):
    assert response.is_success, f"{response.status_code} {response.text}"
    return response.json()


def generate_email():
    return f"{uuid4().hex}@crew.example"


async def open_client(target, token):
    client = MemberClient(target, token)
    profile = await client.get_json("/me")
    client.id = profile["id"]
    client.email = profile["email"]
    client.workspace_id = profile["workspaceId"]
    return client


async def sign_up(target, **fields):
    body = {"email": generate_email(), "password": PASSWORD, "workspaceName": "Films", **fields}
    response = await MemberClient(target).post_json("/auth/signup", body)
    return await open_client(target, response["accessToken"])


async def invite_member(admin, *, name, role="member"):
    invitation = await admin.post_json("/invitations", {"email": generate_email(), "role": role})
    body = {"token": invitation["token"], "name": name, "password": PASSWORD}
    response = await MemberClient(admin.target).post_json("/auth/accept-invitation", body)
    return await open_client(admin.target, response["accessToken"])
