import asyncio

import pytest
from sqlmodel import select

from kitcall.team.models import Invitation
from tests.support.clients import invite_member, open_client
from tests.support.mail import read_link_token
from tests.support.team import (
    accept_invitation,
    advance_clock,
    create_invitation,
    log_in,
    read_error,
)

EXPIRED = (410, "invitation_expired")


async def test_mailed_link_joins_the_workspace_with_the_invited_role(
    mailbox, app, admin, anonymous
):
    invitation = await create_invitation(admin, role="admin")
    [message] = await mailbox.deliver(invitation["email"])

    response = await accept_invitation(anonymous, read_link_token(message))

    profile = await (await open_client(app, response.json()["accessToken"])).get_json("/me")
    assert (profile["workspaceId"], profile["role"]) == (admin.workspace_id, "admin")


async def test_invitation_by_link_sends_no_mail(mailbox, admin):
    invitation = await create_invitation(admin, sendMail=False)

    assert await mailbox.deliver(invitation["email"]) == []


async def test_link_holds_the_token_in_its_fragment(admin):
    invitation = await create_invitation(admin)

    expected_url = f"https://kitcall.example/app/accept-invitation#token={invitation['token']}"
    assert invitation["url"] == expected_url


async def test_token_is_stored_only_as_a_hash(admin, context):
    invitation = await create_invitation(admin)

    async with context.open_session() as session:
        statement = select(Invitation).where(Invitation.email == invitation["email"])
        assert invitation["token"] not in (await session.exec(statement)).one().model_dump_json()


async def test_preview_names_the_workspace_and_inviter(admin, anonymous):
    invitation = await create_invitation(admin)

    response = await anonymous.post("/auth/preview-invitation", json={"token": invitation["token"]})

    assert response.json() == {
        "email": invitation["email"],
        "role": "member",
        "workspaceName": "Films",
        "inviterName": "Mara Okafor",
    }


async def test_concurrent_acceptances_create_one_member(admin, anonymous):
    token = (await create_invitation(admin))["token"]

    responses = await asyncio.gather(*(accept_invitation(anonymous, token) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [201, 410, 410]


@pytest.mark.parametrize(("hours", "expected_status"), [(7 * 24 - 1, 201), (7 * 24 + 1, 410)])
async def test_invitation_lasts_seven_days(admin, anonymous, hours, expected_status):
    invitation = await create_invitation(admin)

    with advance_clock(hours=hours):
        response = await accept_invitation(anonymous, invitation["token"])

    assert response.status_code == expected_status


async def test_revoked_invitation_is_refused(admin, anonymous):
    invitation = await create_invitation(admin)

    await admin.delete(f"/invitations/{invitation['id']}")

    assert read_error(await accept_invitation(anonymous, invitation["token"])) == EXPIRED


async def test_new_invitation_ends_the_earlier_one(admin, anonymous):
    invitation = await create_invitation(admin)

    await create_invitation(admin, email=invitation["email"])

    assert read_error(await accept_invitation(anonymous, invitation["token"])) == EXPIRED


async def test_removing_an_admin_ends_their_invitations(admin, anonymous):
    other_admin = await invite_member(admin, name="Jon", role="admin")
    invitation = await create_invitation(other_admin, role="admin")

    await admin.delete(f"/members/{other_admin.id}")

    assert read_error(await accept_invitation(anonymous, invitation["token"])) == EXPIRED


async def test_list_holds_pending_invitations_without_tokens(admin, member, outsider):
    await create_invitation(outsider)
    invitation = await create_invitation(admin)

    page = await admin.get_json("/invitations")

    public_fields = ("id", "email", "role", "createdAt", "expiresAt")
    assert page["results"] == [{name: invitation[name] for name in public_fields}]


async def test_inviting_a_member_is_refused(admin, member):
    response = await admin.post("/invitations", json={"email": member.email.upper()})

    assert read_error(response) == (409, "already_member")


async def test_inviting_a_removed_member_is_refused(admin, member):
    await admin.delete(f"/members/{member.id}")

    response = await admin.post("/invitations", json={"email": member.email})

    assert read_error(response) == (409, "already_removed")


async def test_accepting_never_changes_an_existing_account(admin, outsider, anonymous):
    invitation = await create_invitation(admin, email=outsider.email)

    response = await accept_invitation(anonymous, invitation["token"], "another password")

    assert read_error(response) == (409, "email_already_used")
    assert (await log_in(anonymous, outsider.email)).status_code == 200


async def test_another_workspace_cannot_revoke_an_invitation(admin, outsider):
    invitation = await create_invitation(admin)

    assert (await outsider.delete(f"/invitations/{invitation['id']}")).status_code == 404
