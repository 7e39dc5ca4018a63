from uuid import UUID


def get_workspace_room(workspace_id: UUID) -> str:
    return f"workspace:{workspace_id}"


def get_admin_room(workspace_id: UUID) -> str:
    return f"admins:{workspace_id}"


def get_member_room(member_id: UUID) -> str:
    return f"member:{member_id}"
