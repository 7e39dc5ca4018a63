"""Create the tables."""

import sqlalchemy as sa
import sqlmodel.sql.sqltypes
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "deleted_workspace",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_deleted_workspace")),
    )
    op.create_table(
        "workspace",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("time_zone", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("currency", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("sync_epoch", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_workspace")),
    )
    op.create_table(
        "applied_operation",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("client_op_id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("request_hash", sa.LargeBinary(), nullable=False),
        sa.Column("status_code", sa.Integer(), nullable=False),
        sa.Column("response_body", sa.LargeBinary(), nullable=True),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["workspace_id"],
            ["workspace.id"],
            name=op.f("fk_applied_operation_workspace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("workspace_id", "client_op_id", name=op.f("pk_applied_operation")),
    )
    op.create_table(
        "booking",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "item_ids",
            sa.JSON().with_variant(postgresql.JSONB(astext_type=sa.Text()), "postgresql"),
            nullable=False,
        ),
        sa.Column("start", sa.Date(), nullable=False),
        sa.Column("end", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(
            ["workspace_id"],
            ["workspace.id"],
            name=op.f("fk_booking_workspace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("workspace_id", "id", name=op.f("pk_booking")),
    )
    op.create_table(
        "change",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("collection", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("record_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.Column("recipient_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["workspace_id"],
            ["workspace.id"],
            name=op.f("fk_change_workspace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("workspace_id", "collection", "record_id", name=op.f("pk_change")),
    )
    op.create_index(
        op.f("ix_change_workspace_id_version_collection_record_id"),
        "change",
        ["workspace_id", "version", "collection", "record_id"],
        unique=False,
    )
    op.create_table(
        "checklist_run",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("template_id", sa.Uuid(), nullable=False),
        sa.Column(
            "target_type",
            sa.Enum("shoot", "checkout", name="checklisttargettype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column("name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column(
            "steps",
            sa.JSON().with_variant(postgresql.JSONB(astext_type=sa.Text()), "postgresql"),
            nullable=False,
        ),
        sa.Column(
            "checked",
            sa.JSON().with_variant(postgresql.JSONB(astext_type=sa.Text()), "postgresql"),
            nullable=False,
        ),
        sa.Column(
            "checked_by",
            sa.JSON().with_variant(postgresql.JSONB(astext_type=sa.Text()), "postgresql"),
            nullable=False,
        ),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["workspace_id"],
            ["workspace.id"],
            name=op.f("fk_checklist_run_workspace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("workspace_id", "id", name=op.f("pk_checklist_run")),
    )
    op.create_index(
        op.f("ix_checklist_run_workspace_id_created_at_id"),
        "checklist_run",
        ["workspace_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_checklist_run_workspace_id_target_id"),
        "checklist_run",
        ["workspace_id", "target_id"],
        unique=False,
    )
    op.create_table(
        "checklist_template",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column(
            "steps",
            sa.JSON().with_variant(postgresql.JSONB(astext_type=sa.Text()), "postgresql"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"],
            ["workspace.id"],
            name=op.f("fk_checklist_template_workspace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("workspace_id", "id", name=op.f("pk_checklist_template")),
    )
    op.create_index(
        op.f("ix_checklist_template_workspace_id_name_id"),
        "checklist_template",
        ["workspace_id", "name", "id"],
        unique=False,
    )
    op.create_table(
        "checkout",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("assignee_id", sa.Uuid(), nullable=False),
        sa.Column(
            "assignee_type",
            sa.Enum("member", "crew", name="persontype", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("shoot_id", sa.Uuid(), nullable=True),
        sa.Column("kit_id", sa.Uuid(), nullable=True),
        sa.Column("due_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column(
            "state",
            sa.Enum(
                "open", "partial", "closed", name="checkoutstate", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("closed_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("client_op_id", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.ForeignKeyConstraint(
            ["workspace_id"],
            ["workspace.id"],
            name=op.f("fk_checkout_workspace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("workspace_id", "id", name=op.f("pk_checkout")),
    )
    op.create_index(
        op.f("ix_checkout_workspace_id_created_at_id"),
        "checkout",
        ["workspace_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_checkout_workspace_id_due_at_id"),
        "checkout",
        ["workspace_id", "due_at", "id"],
        unique=False,
        postgresql_where=sa.text("closed_at IS NULL"),
    )
    op.create_index(
        op.f("ix_checkout_workspace_id_shoot_id"),
        "checkout",
        ["workspace_id", "shoot_id"],
        unique=False,
        postgresql_where=sa.text("shoot_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_checkout_workspace_id_state_created_at_id"),
        "checkout",
        ["workspace_id", "state", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "checkout_line",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("checkout_id", sa.Uuid(), nullable=False),
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.Column("item_name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("asset_tag", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "out",
                "missing",
                "returned",
                "damaged",
                "handed_over",
                "retired",
                name="linestatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("closed_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.ForeignKeyConstraint(
            ["workspace_id"],
            ["workspace.id"],
            name=op.f("fk_checkout_line_workspace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "workspace_id", "checkout_id", "item_id", name=op.f("pk_checkout_line")
        ),
    )
    op.create_index(
        op.f("ix_checkout_line_workspace_id_item_id"),
        "checkout_line",
        ["workspace_id", "item_id"],
        unique=True,
        postgresql_where=sa.text("closed_at IS NULL"),
    )
    op.create_table(
        "comment",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "parent_type",
            sa.Enum(
                "shoot", "task", "ticket", name="commentparenttype", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("parent_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("text", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column(
            "mention_ids",
            sa.JSON().with_variant(postgresql.JSONB(astext_type=sa.Text()), "postgresql"),
            nullable=False,
        ),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("edited_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.ForeignKeyConstraint(
            ["workspace_id"],
            ["workspace.id"],
            name=op.f("fk_comment_workspace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("workspace_id", "id", name=op.f("pk_comment")),
    )
    op.create_index(
        op.f("ix_comment_workspace_id_created_at_id"),
        "comment",
        ["workspace_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_comment_workspace_id_parent_id_created_at_id"),
        "comment",
        ["workspace_id", "parent_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "customer",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("email", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("phone", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("address", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("notes", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("search_text", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.ForeignKeyConstraint(
            ["workspace_id"],
            ["workspace.id"],
            name=op.f("fk_customer_workspace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("workspace_id", "id", name=op.f("pk_customer")),
    )
    op.create_index(
        op.f("ix_customer_workspace_id_name_id"),
        "customer",
        ["workspace_id", "name", "id"],
        unique=False,
    )
    op.create_table(
        "gear_note",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column("text", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["workspace_id"],
            ["workspace.id"],
            name=op.f("fk_gear_note_workspace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("workspace_id", "id", name=op.f("pk_gear_note")),
    )
    op.create_index(
        op.f("ix_gear_note_workspace_id_item_id_created_at_id"),
        "gear_note",
        ["workspace_id", "item_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "inventory_import",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("file_name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column(
            "encoding",
            sa.Enum(
                "utf_8",
                "utf_16_le",
                "cp1252",
                "mac_roman",
                "cp850",
                "cp1250",
                "cp1251",
                "cp932",
                "gb18030",
                name="textencoding",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("sheet_name", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column(
            "state",
            sa.Enum(
                "uploaded",
                "running",
                "succeeded",
                "failed",
                name="importstate",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column(
            "options",
            sa.JSON().with_variant(postgresql.JSONB(astext_type=sa.Text()), "postgresql"),
            nullable=False,
        ),
        sa.Column(
            "counts",
            sa.JSON().with_variant(postgresql.JSONB(astext_type=sa.Text()), "postgresql"),
            nullable=False,
        ),
        sa.Column("error_message", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.ForeignKeyConstraint(
            ["workspace_id"],
            ["workspace.id"],
            name=op.f("fk_inventory_import_workspace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("workspace_id", "id", name=op.f("pk_inventory_import")),
    )
    op.create_index(
        op.f("ix_inventory_import_state_created_at"),
        "inventory_import",
        ["state", "created_at"],
        unique=False,
    )
    op.create_table(
        "preview_request",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("import_id", sa.Uuid(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "pending", "succeeded", "failed", name="previewstate", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column(
            "options",
            sa.JSON().with_variant(postgresql.JSONB(astext_type=sa.Text()), "postgresql"),
            nullable=False,
        ),
        sa.Column(
            "preview",
            sa.JSON().with_variant(postgresql.JSONB(astext_type=sa.Text()), "postgresql"),
            nullable=True,
        ),
        sa.Column(
            "error",
            sa.JSON().with_variant(postgresql.JSONB(astext_type=sa.Text()), "postgresql"),
            nullable=True,
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id", "import_id"],
            ["inventory_import.workspace_id", "inventory_import.id"],
            name=op.f("fk_preview_request_workspace_id_import_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"],
            ["workspace.id"],
            name=op.f("fk_preview_request_workspace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("workspace_id", "id", name=op.f("pk_preview_request")),
    )
    op.create_index(
        op.f("ix_preview_request_state_created_at"),
        "preview_request",
        ["state", "created_at"],
        unique=False,
    )
    op.create_table(
        "invitation",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("admin", "member", name="role", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("token_hash", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("invited_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["workspace_id"],
            ["workspace.id"],
            name=op.f("fk_invitation_workspace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("workspace_id", "id", name=op.f("pk_invitation")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_invitation_token_hash")),
    )
    op.create_index(
        op.f("ix_invitation_workspace_id_email"),
        "invitation",
        ["workspace_id", "email"],
        unique=True,
    )
    op.create_table(
        "item",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("asset_tag", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("serial", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("category", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("location", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column(
            "codes",
            sa.JSON().with_variant(postgresql.JSONB(astext_type=sa.Text()), "postgresql"),
            nullable=False,
        ),
        sa.Column("nfc_uid", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("photo_url", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("is_case", sa.Boolean(), nullable=False),
        sa.Column("parent_case_id", sa.Uuid(), nullable=True),
        sa.Column("day_rate", sa.Numeric(precision=11, scale=2), nullable=True),
        sa.Column("replacement_value", sa.Numeric(precision=11, scale=2), nullable=True),
        sa.Column("weight_grams", sa.Integer(), nullable=True),
        sa.Column("origin_country", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "available",
                "checked_out",
                "in_repair",
                "retired",
                name="itemstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("holder_id", sa.Uuid(), nullable=True),
        sa.Column(
            "holder_type",
            sa.Enum("member", "crew", name="persontype", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("checkout_id", sa.Uuid(), nullable=True),
        sa.Column("updated_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column(
            "sort_name",
            sa.String().with_variant(sa.String(collation="C"), "postgresql"),
            nullable=False,
        ),
        sa.Column("search_text", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column(
            "inactive_status",
            sa.Enum(
                "available",
                "checked_out",
                "in_repair",
                "retired",
                name="itemstatus",
                native_enum=False,
                length=32,
            ),
            sa.Computed(
                "CASE WHEN status IN ('in_repair', 'retired') THEN status END", persisted=True
            ),
            nullable=True,
        ),
        sa.CheckConstraint(
            "(status = 'checked_out') = (holder_id IS NOT NULL)", name=op.f("ck_item_holder")
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"],
            ["workspace.id"],
            name=op.f("fk_item_workspace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("workspace_id", "id", name=op.f("pk_item")),
    )
    op.create_index(
        "ix_item_inactive_status",
        "item",
        ["workspace_id", "inactive_status", "sort_name", "id"],
        unique=False,
        postgresql_where=sa.text("inactive_status IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_item_search_text"),
        "item",
        ["search_text"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.create_index(
        op.f("ix_item_workspace_id_category_sort_name_id"),
        "item",
        ["workspace_id", "category", "sort_name", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_item_workspace_id_nfc_uid"),
        "item",
        ["workspace_id", "nfc_uid"],
        unique=True,
        postgresql_where=sa.text("nfc_uid IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_item_workspace_id_parent_case_id"),
        "item",
        ["workspace_id", "parent_case_id"],
        unique=False,
        postgresql_where=sa.text("parent_case_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_item_workspace_id_sort_name_id"),
        "item",
        ["workspace_id", "sort_name", "id"],
        unique=False,
        postgresql_include=["search_text"],
    )
    op.create_table(
        "item_count",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "available",
                "checked_out",
                "in_repair",
                "retired",
                name="itemstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("holder_id", sa.Uuid(), nullable=False),
        sa.Column("value", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["workspace_id"],
            ["workspace.id"],
            name=op.f("fk_item_count_workspace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("workspace_id", "status", "holder_id", name=op.f("pk_item_count")),
    )
    op.create_table(
        "item_event",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "created",
                "checked_out",
                "returned",
                "returned_damaged",
                "reported_missing",
                "handed_over",
                "moved",
                "repair_opened",
                "repair_fixed",
                "retired",
                "restored",
                "sold",
                "deleted",
                name="itemeventkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("occurred_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column("person_id", sa.Uuid(), nullable=True),
        sa.Column("person_name", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("checkout_id", sa.Uuid(), nullable=True),
        sa.Column("detail", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.ForeignKeyConstraint(
            ["workspace_id"],
            ["workspace.id"],
            name=op.f("fk_item_event_workspace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "workspace_id", "item_id", "version", "position", name=op.f("pk_item_event")
        ),
    )
    op.create_table(
        "kit",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column(
            "item_ids",
            sa.JSON().with_variant(postgresql.JSONB(astext_type=sa.Text()), "postgresql"),
            nullable=False,
        ),
        sa.Column(
            "state",
            sa.Enum(
                "ready", "picked_up", "returned", name="kitstate", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"], ["workspace.id"], name=op.f("fk_kit_workspace_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("workspace_id", "id", name=op.f("pk_kit")),
    )
    op.create_index(
        op.f("ix_kit_workspace_id_name_id"), "kit", ["workspace_id", "name", "id"], unique=False
    )
    op.create_table(
        "lockbox_doc",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("title", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("document", "policy", name="lockboxdockind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("file_name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("mime_type", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("byte_count", sa.Integer(), nullable=False),
        sa.Column("encrypted_blob_path", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("iv", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("wrapped_key", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("uploaded_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["workspace_id"],
            ["workspace.id"],
            name=op.f("fk_lockbox_doc_workspace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("workspace_id", "id", name=op.f("pk_lockbox_doc")),
    )
    op.create_index(
        op.f("ix_lockbox_doc_workspace_id_created_at_id"),
        "lockbox_doc",
        ["workspace_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "lockbox_key",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("wrapped_key", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("updated_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["workspace_id"],
            ["workspace.id"],
            name=op.f("fk_lockbox_key_workspace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("workspace_id", "id", name=op.f("pk_lockbox_key")),
        sa.UniqueConstraint("workspace_id", name=op.f("uq_lockbox_key_workspace_id")),
    )
    op.create_table(
        "member",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("email", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("admin", "member", name="role", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("job_title", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("push_token", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("hashed_password", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("token_version", sa.Integer(), nullable=False),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.Column("is_superuser", sa.Boolean(), nullable=False),
        sa.Column("is_verified", sa.Boolean(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["workspace_id"],
            ["workspace.id"],
            name=op.f("fk_member_workspace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_member")),
        sa.UniqueConstraint("email", name=op.f("uq_member_email")),
    )
    op.create_index(
        op.f("ix_member_workspace_id_name_id"),
        "member",
        ["workspace_id", "name", "id"],
        unique=False,
    )
    op.create_table(
        "notification",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("recipient_id", sa.Uuid(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("mention", "handover", name="notificationkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "target_type",
            sa.Enum(
                "shoot",
                "task",
                "ticket",
                "checkout",
                name="notificationtarget",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column("comment_id", sa.Uuid(), nullable=True),
        sa.Column("text", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("read_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.ForeignKeyConstraint(
            ["workspace_id"],
            ["workspace.id"],
            name=op.f("fk_notification_workspace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("workspace_id", "id", name=op.f("pk_notification")),
    )
    op.create_index(
        op.f("ix_notification_workspace_id_recipient_id_created_at_id"),
        "notification",
        ["workspace_id", "recipient_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_notification_workspace_id_target_id"),
        "notification",
        ["workspace_id", "target_id"],
        unique=False,
    )
    op.create_table(
        "outbox_mail",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("recipient", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("subject", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("text_body", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("html_body", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["workspace_id"],
            ["workspace.id"],
            name=op.f("fk_outbox_mail_workspace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("workspace_id", "id", name=op.f("pk_outbox_mail")),
    )
    op.create_index(
        op.f("ix_outbox_mail_next_attempt_at"), "outbox_mail", ["next_attempt_at"], unique=False
    )
    op.create_table(
        "outside_crew",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("company", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("job_title", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("phone", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("email", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.ForeignKeyConstraint(
            ["workspace_id"],
            ["workspace.id"],
            name=op.f("fk_outside_crew_workspace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("workspace_id", "id", name=op.f("pk_outside_crew")),
    )
    op.create_index(
        op.f("ix_outside_crew_workspace_id_name_id"),
        "outside_crew",
        ["workspace_id", "name", "id"],
        unique=False,
    )
    op.create_table(
        "overdue_reminder",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("holder_id", sa.Uuid(), nullable=False),
        sa.Column("sent_on", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(
            ["workspace_id"],
            ["workspace.id"],
            name=op.f("fk_overdue_reminder_workspace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("workspace_id", "holder_id", name=op.f("pk_overdue_reminder")),
    )
    op.create_table(
        "parcel",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("tracking_no", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("carrier", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("contents", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column(
            "direction",
            sa.Enum("in", "out", name="parceldirection", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("transit_from", sa.Date(), nullable=False),
        sa.Column("transit_to", sa.Date(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "created",
                "in_transit",
                "delivered",
                "exception",
                name="parcelstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("notify_email", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("is_late", sa.Boolean(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["workspace_id"],
            ["workspace.id"],
            name=op.f("fk_parcel_workspace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("workspace_id", "id", name=op.f("pk_parcel")),
    )
    op.create_index(
        op.f("ix_parcel_status_is_late_transit_to"),
        "parcel",
        ["status", "is_late", "transit_to"],
        unique=False,
    )
    op.create_index(
        op.f("ix_parcel_workspace_id_created_at_id"),
        "parcel",
        ["workspace_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "quote",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column(
            "lines",
            sa.JSON().with_variant(postgresql.JSONB(astext_type=sa.Text()), "postgresql"),
            nullable=False,
        ),
        sa.Column("discount_pct", sa.Numeric(precision=5, scale=2), nullable=False),
        sa.Column("shipping", sa.Numeric(precision=11, scale=2), nullable=False),
        sa.Column("total", sa.Numeric(precision=22, scale=2), nullable=False),
        sa.Column("currency", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("quote", "rental", name="quotekind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "draft",
                "sent",
                "accepted",
                "declined",
                name="quotestatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("start", sa.Date(), nullable=True),
        sa.Column("end", sa.Date(), nullable=True),
        sa.Column("terms", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["workspace_id"],
            ["workspace.id"],
            name=op.f("fk_quote_workspace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("workspace_id", "id", name=op.f("pk_quote")),
    )
    op.create_index(
        op.f("ix_quote_workspace_id_customer_id_number"),
        "quote",
        ["workspace_id", "customer_id", "number"],
        unique=False,
    )
    op.create_index(
        op.f("ix_quote_workspace_id_number"), "quote", ["workspace_id", "number"], unique=True
    )
    op.create_table(
        "quote_counter",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("last_number", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["workspace_id"],
            ["workspace.id"],
            name=op.f("fk_quote_counter_workspace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("workspace_id", name=op.f("pk_quote_counter")),
    )
    op.create_table(
        "repair_ticket",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.Column("issue", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "open",
                "in_progress",
                "fixed",
                "scrapped",
                name="ticketstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("photo_url", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["workspace_id"],
            ["workspace.id"],
            name=op.f("fk_repair_ticket_workspace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("workspace_id", "id", name=op.f("pk_repair_ticket")),
    )
    op.create_index(
        op.f("ix_repair_ticket_workspace_id_created_at_id"),
        "repair_ticket",
        ["workspace_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_repair_ticket_workspace_id_item_id"),
        "repair_ticket",
        ["workspace_id", "item_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_repair_ticket_workspace_id_status_created_at_id"),
        "repair_ticket",
        ["workspace_id", "status", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "sale",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("customer_id", sa.Uuid(), nullable=False),
        sa.Column(
            "lines",
            sa.JSON().with_variant(postgresql.JSONB(astext_type=sa.Text()), "postgresql"),
            nullable=False,
        ),
        sa.Column("discount_pct", sa.Numeric(precision=5, scale=2), nullable=False),
        sa.Column("shipping", sa.Numeric(precision=11, scale=2), nullable=False),
        sa.Column("total", sa.Numeric(precision=22, scale=2), nullable=False),
        sa.Column("currency", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("quote_id", sa.Uuid(), nullable=True),
        sa.Column("sold_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["workspace_id"],
            ["workspace.id"],
            name=op.f("fk_sale_workspace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("workspace_id", "id", name=op.f("pk_sale")),
    )
    op.create_index(
        op.f("ix_sale_workspace_id_customer_id_sold_at_id"),
        "sale",
        ["workspace_id", "customer_id", "sold_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_sale_workspace_id_sold_at_id"),
        "sale",
        ["workspace_id", "sold_at", "id"],
        unique=False,
    )
    op.create_table(
        "shoot",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("start", sa.Date(), nullable=False),
        sa.Column("end", sa.Date(), nullable=False),
        sa.Column("location", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column(
            "crew_ids",
            sa.JSON().with_variant(postgresql.JSONB(astext_type=sa.Text()), "postgresql"),
            nullable=False,
        ),
        sa.Column("travel_rate_per_day", sa.Numeric(precision=11, scale=2), nullable=False),
        sa.Column("currency", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.ForeignKeyConstraint(
            ["workspace_id"],
            ["workspace.id"],
            name=op.f("fk_shoot_workspace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("workspace_id", "id", name=op.f("pk_shoot")),
    )
    op.create_index(
        op.f("ix_shoot_workspace_id_start_id"),
        "shoot",
        ["workspace_id", "start", "id"],
        unique=False,
    )
    op.create_table(
        "shoot_kit",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("shoot_id", sa.Uuid(), nullable=False),
        sa.Column("kit_id", sa.Uuid(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "ready", "picked_up", "returned", name="kitstate", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"],
            ["workspace.id"],
            name=op.f("fk_shoot_kit_workspace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("workspace_id", "id", name=op.f("pk_shoot_kit")),
        sa.UniqueConstraint(
            "workspace_id",
            "shoot_id",
            "kit_id",
            name=op.f("uq_shoot_kit_workspace_id_shoot_id_kit_id"),
        ),
    )
    op.create_index(
        op.f("ix_shoot_kit_workspace_id_kit_id"),
        "shoot_kit",
        ["workspace_id", "kit_id"],
        unique=False,
    )
    op.create_table(
        "stocktake",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("case_id", sa.Uuid(), nullable=True),
        sa.Column(
            "found_item_ids",
            sa.JSON().with_variant(postgresql.JSONB(astext_type=sa.Text()), "postgresql"),
            nullable=False,
        ),
        sa.Column(
            "missing_item_ids",
            sa.JSON().with_variant(postgresql.JSONB(astext_type=sa.Text()), "postgresql"),
            nullable=False,
        ),
        sa.Column(
            "checked_out_item_ids",
            sa.JSON().with_variant(postgresql.JSONB(astext_type=sa.Text()), "postgresql"),
            nullable=False,
        ),
        sa.Column(
            "unexpected_item_ids",
            sa.JSON().with_variant(postgresql.JSONB(astext_type=sa.Text()), "postgresql"),
            nullable=False,
        ),
        sa.Column(
            "moved_item_ids",
            sa.JSON().with_variant(postgresql.JSONB(astext_type=sa.Text()), "postgresql"),
            nullable=False,
        ),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("finished_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["workspace_id"],
            ["workspace.id"],
            name=op.f("fk_stocktake_workspace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("workspace_id", "id", name=op.f("pk_stocktake")),
    )
    op.create_index(
        op.f("ix_stocktake_workspace_id_finished_at_id"),
        "stocktake",
        ["workspace_id", "finished_at", "id"],
        unique=False,
    )
    op.create_table(
        "task",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("title", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("notes", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("due_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("assignee_id", sa.Uuid(), nullable=True),
        sa.Column("shoot_id", sa.Uuid(), nullable=True),
        sa.Column("done", sa.Boolean(), nullable=False),
        sa.Column("completed_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["workspace_id"],
            ["workspace.id"],
            name=op.f("fk_task_workspace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("workspace_id", "id", name=op.f("pk_task")),
    )
    op.create_index(
        op.f("ix_task_workspace_id_assignee_id_created_at_id"),
        "task",
        ["workspace_id", "assignee_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_task_workspace_id_created_at_id"),
        "task",
        ["workspace_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_task_workspace_id_done_created_at_id"),
        "task",
        ["workspace_id", "done", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_task_workspace_id_shoot_id"), "task", ["workspace_id", "shoot_id"], unique=False
    )
    op.create_table(
        "item_code",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("key", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["workspace_id", "item_id"],
            ["item.workspace_id", "item.id"],
            name=op.f("fk_item_code_workspace_id_item_id"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"],
            ["workspace.id"],
            name=op.f("fk_item_code_workspace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("workspace_id", "key", name=op.f("pk_item_code")),
    )
    op.create_index(
        op.f("ix_item_code_workspace_id_item_id"),
        "item_code",
        ["workspace_id", "item_id"],
        unique=False,
    )
    op.create_table(
        "share_link",
        sa.Column("workspace_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("doc_id", sa.Uuid(), nullable=False),
        sa.Column("token_hash", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("revoked", sa.Boolean(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["workspace_id", "doc_id"],
            ["lockbox_doc.workspace_id", "lockbox_doc.id"],
            name=op.f("fk_share_link_workspace_id_doc_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["workspace_id"],
            ["workspace.id"],
            name=op.f("fk_share_link_workspace_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("workspace_id", "id", name=op.f("pk_share_link")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_share_link_token_hash")),
    )
    op.create_index(
        op.f("ix_share_link_workspace_id_doc_id_created_at_id"),
        "share_link",
        ["workspace_id", "doc_id", "created_at", "id"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_share_link_workspace_id_doc_id_created_at_id"), table_name="share_link")
    op.drop_table("share_link")
    op.drop_index(op.f("ix_item_code_workspace_id_item_id"), table_name="item_code")
    op.drop_table("item_code")
    op.drop_index(op.f("ix_task_workspace_id_shoot_id"), table_name="task")
    op.drop_index(op.f("ix_task_workspace_id_done_created_at_id"), table_name="task")
    op.drop_index(op.f("ix_task_workspace_id_created_at_id"), table_name="task")
    op.drop_index(op.f("ix_task_workspace_id_assignee_id_created_at_id"), table_name="task")
    op.drop_table("task")
    op.drop_index(op.f("ix_stocktake_workspace_id_finished_at_id"), table_name="stocktake")
    op.drop_table("stocktake")
    op.drop_index(op.f("ix_shoot_kit_workspace_id_kit_id"), table_name="shoot_kit")
    op.drop_table("shoot_kit")
    op.drop_index(op.f("ix_shoot_workspace_id_start_id"), table_name="shoot")
    op.drop_table("shoot")
    op.drop_index(op.f("ix_sale_workspace_id_sold_at_id"), table_name="sale")
    op.drop_index(op.f("ix_sale_workspace_id_customer_id_sold_at_id"), table_name="sale")
    op.drop_table("sale")
    op.drop_index(
        op.f("ix_repair_ticket_workspace_id_status_created_at_id"), table_name="repair_ticket"
    )
    op.drop_index(op.f("ix_repair_ticket_workspace_id_item_id"), table_name="repair_ticket")
    op.drop_index(op.f("ix_repair_ticket_workspace_id_created_at_id"), table_name="repair_ticket")
    op.drop_table("repair_ticket")
    op.drop_table("quote_counter")
    op.drop_index(op.f("ix_quote_workspace_id_number"), table_name="quote")
    op.drop_index(op.f("ix_quote_workspace_id_customer_id_number"), table_name="quote")
    op.drop_table("quote")
    op.drop_index(op.f("ix_parcel_workspace_id_created_at_id"), table_name="parcel")
    op.drop_index(op.f("ix_parcel_status_is_late_transit_to"), table_name="parcel")
    op.drop_table("parcel")
    op.drop_table("overdue_reminder")
    op.drop_index(op.f("ix_outside_crew_workspace_id_name_id"), table_name="outside_crew")
    op.drop_table("outside_crew")
    op.drop_index(op.f("ix_outbox_mail_next_attempt_at"), table_name="outbox_mail")
    op.drop_table("outbox_mail")
    op.drop_index(op.f("ix_notification_workspace_id_target_id"), table_name="notification")
    op.drop_index(
        op.f("ix_notification_workspace_id_recipient_id_created_at_id"), table_name="notification"
    )
    op.drop_table("notification")
    op.drop_index(op.f("ix_member_workspace_id_name_id"), table_name="member")
    op.drop_table("member")
    op.drop_table("lockbox_key")
    op.drop_index(op.f("ix_lockbox_doc_workspace_id_created_at_id"), table_name="lockbox_doc")
    op.drop_table("lockbox_doc")
    op.drop_index(op.f("ix_kit_workspace_id_name_id"), table_name="kit")
    op.drop_table("kit")
    op.drop_table("item_event")
    op.drop_table("item_count")
    op.drop_index(op.f("ix_item_workspace_id_sort_name_id"), table_name="item")
    op.drop_index(
        op.f("ix_item_workspace_id_parent_case_id"),
        table_name="item",
        postgresql_where=sa.text("parent_case_id IS NOT NULL"),
    )
    op.drop_index(
        op.f("ix_item_workspace_id_nfc_uid"),
        table_name="item",
        postgresql_where=sa.text("nfc_uid IS NOT NULL"),
    )
    op.drop_index(op.f("ix_item_workspace_id_category_sort_name_id"), table_name="item")
    op.drop_index(
        op.f("ix_item_search_text"),
        table_name="item",
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
    )
    op.drop_table("item")
    op.drop_index(op.f("ix_invitation_workspace_id_email"), table_name="invitation")
    op.drop_table("invitation")
    op.drop_index(op.f("ix_preview_request_state_created_at"), table_name="preview_request")
    op.drop_table("preview_request")
    op.drop_index(op.f("ix_inventory_import_state_created_at"), table_name="inventory_import")
    op.drop_table("inventory_import")
    op.drop_index(op.f("ix_gear_note_workspace_id_item_id_created_at_id"), table_name="gear_note")
    op.drop_table("gear_note")
    op.drop_index(op.f("ix_customer_workspace_id_name_id"), table_name="customer")
    op.drop_table("customer")
    op.drop_index(op.f("ix_comment_workspace_id_parent_id_created_at_id"), table_name="comment")
    op.drop_index(op.f("ix_comment_workspace_id_created_at_id"), table_name="comment")
    op.drop_table("comment")
    op.drop_index(
        op.f("ix_checkout_line_workspace_id_item_id"),
        table_name="checkout_line",
        postgresql_where=sa.text("closed_at IS NULL"),
    )
    op.drop_table("checkout_line")
    op.drop_index(op.f("ix_checkout_workspace_id_state_created_at_id"), table_name="checkout")
    op.drop_index(
        op.f("ix_checkout_workspace_id_shoot_id"),
        table_name="checkout",
        postgresql_where=sa.text("shoot_id IS NOT NULL"),
    )
    op.drop_index(op.f("ix_checkout_workspace_id_created_at_id"), table_name="checkout")
    op.drop_table("checkout")
    op.drop_index(
        op.f("ix_checklist_template_workspace_id_name_id"), table_name="checklist_template"
    )
    op.drop_table("checklist_template")
    op.drop_index(op.f("ix_checklist_run_workspace_id_target_id"), table_name="checklist_run")
    op.drop_index(op.f("ix_checklist_run_workspace_id_created_at_id"), table_name="checklist_run")
    op.drop_table("checklist_run")
    op.drop_index(op.f("ix_change_workspace_id_version_collection_record_id"), table_name="change")
    op.drop_table("change")
    op.drop_table("booking")
    op.drop_table("applied_operation")
    op.drop_table("workspace")
    op.drop_table("deleted_workspace")
