import httpx
from fastapi import FastAPI
from sqlmodel import col, delete, select

from dev.demo import collaboration, gear, lockbox, office, shoots, stocktake
from dev.demo.company import CURRENCY, LOGINS, TIME_ZONE, WORKSPACE_NAME, Demo, DemoMember, Record
from kitcall.accounts.models import Member, Workspace
from kitcall.app import create_app
from kitcall.core.context import AppContext

AREAS = [gear, shoots, collaboration, office, lockbox, stocktake]
ADMIN_LOGIN, *MEMBER_LOGINS = LOGINS["members"]
SELECT_DEMO_WORKSPACE_ID = select(Member.workspace_id).where(Member.email == ADMIN_LOGIN["email"])


async def create_account(app: FastAPI, path: str, login: Record, **fields: str) -> DemoMember:
    member = DemoMember(
        httpx.AsyncClient(transport=httpx.ASGITransport(app), base_url="http://api")
    )
    response = await member.post(
        path, {"name": login["name"], "password": LOGINS["password"], **fields}
    )
    member.client.headers["Authorization"] = f"Bearer {response['accessToken']}"
    member.id = (await member.get("/me"))["id"]
    return member


async def create_company(app: FastAPI) -> Demo:
    admin = await create_account(
        app,
        "/auth/signup",
        ADMIN_LOGIN,
        email=ADMIN_LOGIN["email"],
        workspaceName=WORKSPACE_NAME,
        timeZone=TIME_ZONE,
        currency=CURRENCY,
    )
    members = [admin]
    for login in MEMBER_LOGINS:
        invitation = await admin.post("/invitations", {"email": login["email"], "sendMail": False})
        path = "/auth/accept-invitation"
        members.append(await create_account(app, path, login, token=invitation["token"]))
    first_names = [login["name"].split()[0].lower() for login in LOGINS["members"]]
    return Demo(dict(zip(first_names, members, strict=True)))


async def create_demo(app: FastAPI) -> Demo:
    demo = await create_company(app)
    for area in AREAS:
        await area.seed(demo)
    return demo


async def delete_company(context: AppContext) -> None:
    async with context.open_session() as session:
        await session.exec(delete(Workspace).where(col(Workspace.id).in_(SELECT_DEMO_WORKSPACE_ID)))
        await session.commit()


async def seed_demo(context: AppContext) -> None:
    """Create the demo company, unless it exists. A failure leaves none of it behind."""
    async with context.open_session() as session:
        if (await session.exec(SELECT_DEMO_WORKSPACE_ID)).first():
            return
    try:
        await create_demo(create_app(context))
    except BaseException:
        await delete_company(context)
        raise
