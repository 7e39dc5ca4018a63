from uuid import UUID

from kitcall.accounts.models import Member


async def create_task(client, **fields):
    return await client.post_json("/tasks", {"title": "Charge V-mounts", **fields})


def build_comment_body(task, **fields):
    return {"parentType": "task", "parentId": task["id"], "text": "Rain covers?", **fields}


async def post_comment(client, task, **fields):
    return await client.post_json("/comments", build_comment_body(task, **fields))


async def mention_member(author, member):
    """Mention `member` on a new task, and return the comment."""
    return await post_comment(author, await create_task(author), mentionIds=[member.id])


async def list_notifications(client):
    return (await client.get_json("/notifications"))["results"]


async def create_template(client, **fields):
    body = {"name": "Camera prep", "steps": ["Clean", "Format", "Charge"], **fields}
    return await client.post_json("/checklist-templates", body)


def build_run_body(template, shoot, **fields):
    return {"templateId": template["id"], "targetType": "shoot", "targetId": shoot["id"], **fields}


async def start_run(client, template, shoot, **fields):
    return await client.post_json("/checklist-runs", build_run_body(template, shoot, **fields))


async def get_member_row(context, client):
    async with context.open_session() as session:
        return await session.get_one(Member, UUID(client.id))
