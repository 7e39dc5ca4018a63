from dev.in_memory import open_in_memory_context
from kitcall.app import create_app
from tests.support.clients import sign_up
from tests.support.imports import import_file, import_items, preview_file


async def test_in_memory_server_imports_its_own_export(settings):
    async with open_in_memory_context(settings) as context:
        admin = await sign_up(create_app(context))
        await import_file(admin, "Name,Holder,Kit,Case,Notes\nTripod,Ada,Grip,Tube,Stiff\n")

        preview = await preview_file(admin, (await admin.get("/exports/inventory")).content)

    assert preview["counts"]["unchangedCount"] == 2


async def test_in_memory_server_updates_imported_items(settings):
    async with open_in_memory_context(settings) as context:
        admin = await sign_up(create_app(context))
        await import_file(admin, "Name,Tag\nTripod,A-1\n")

        items = await import_items(admin, "Name,Tag,Value,Barcode\nTripod,A-1,12.50,X9\n")

    assert (items["Tripod"]["replacementValue"], items["Tripod"]["codes"]) == ("12.50", ["X9"])
