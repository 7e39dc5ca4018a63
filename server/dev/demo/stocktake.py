from dev.demo.company import Demo


async def seed(demo: Demo) -> None:
    """Add the demo company's stocktakes."""
