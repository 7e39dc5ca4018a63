"""Keep the item_count table current with triggers."""

from alembic import op

revision = "0003"
down_revision = "0002"

# The decrement is not an upsert: deleting a workspace may remove its counts before its items.
CREATE_FUNCTION = """
CREATE FUNCTION update_item_counts() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF TG_OP <> 'INSERT' THEN
        UPDATE item_count SET value = item_count.value - removed.value
        FROM (
            SELECT workspace_id, status, coalesce(holder_id, workspace_id), count(*)
            FROM old_items GROUP BY 1, 2, 3
        ) AS removed (workspace_id, status, holder_id, value)
        WHERE (item_count.workspace_id, item_count.status, item_count.holder_id)
            = (removed.workspace_id, removed.status, removed.holder_id);
    END IF;
    IF TG_OP <> 'DELETE' THEN
        INSERT INTO item_count (workspace_id, status, holder_id, value)
        SELECT workspace_id, status, coalesce(holder_id, workspace_id), count(*)
        FROM new_items GROUP BY 1, 2, 3
        ON CONFLICT (workspace_id, status, holder_id)
        DO UPDATE SET value = item_count.value + excluded.value;
    END IF;
    RETURN NULL;
END $$
"""
TRANSITION_TABLES_BY_EVENT = {
    "insert": "NEW TABLE AS new_items",
    "update": "OLD TABLE AS old_items NEW TABLE AS new_items",
    "delete": "OLD TABLE AS old_items",
}


def upgrade() -> None:
    op.execute(CREATE_FUNCTION)
    for event, transition_tables in TRANSITION_TABLES_BY_EVENT.items():
        op.execute(
            f"CREATE TRIGGER count_after_{event} AFTER {event} ON item "
            f"REFERENCING {transition_tables} "
            "FOR EACH STATEMENT EXECUTE FUNCTION update_item_counts()"
        )


def downgrade() -> None:
    op.execute("DROP FUNCTION update_item_counts CASCADE")
