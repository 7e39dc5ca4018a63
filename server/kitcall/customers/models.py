from sqlalchemy import Index

from kitcall.core.models import WorkspaceRecord


class Customer(WorkspaceRecord, table=True):
    __table_args__ = (Index(None, "workspace_id", "name", "id"),)

    name: str
    email: str | None = None
    phone: str | None = None
    # Printed on quotes, unlike `notes`.
    address: str | None = None
    notes: str | None = None
    # The folded name, e-mail and phone.
    search_text: str = ""
