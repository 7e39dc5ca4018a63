def get_changed_records(changes, collection):
    """Return the records of `collection` in the `changes` of a sync page."""
    columns = changes.get(collection, {"columns": {}})["columns"]
    rows = zip(*columns.values(), strict=True)
    return [dict(zip(columns, row, strict=True)) for row in rows]
