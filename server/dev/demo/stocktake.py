from dev.demo.company import Demo


async def seed(demo: Demo) -> None:
    """Add the demo company's stocktakes."""
    _, *prime_lens_ids = demo.get_item_ids("K-0005")
    await demo.members["aiko"].post(
        "/stocktakes",
        {
            "name": demo.items["K-0005"]["name"],
            "caseId": demo.get_item_id("K-0005"),
            "foundItemIds": prime_lens_ids,
        },
        at=demo.get_time(-12, "16:20"),
    )

    *found_ids, missing_id, checked_out_id = (
        item["id"] for item in demo.items.values() if item["location"] == "Bay 1"
    )
    await demo.members["jon"].post(
        "/stocktakes",
        {
            "name": "Bay 1",
            "foundItemIds": found_ids,
            "missingItemIds": [missing_id],
            "checkedOutItemIds": [checked_out_id],
            "unexpectedItemIds": demo.get_item_ids("C-0009", "L-0109"),
        },
        at=demo.get_time(-5, "10:45"),
    )
