"""Random sheets whose tags, codes, serials and cases collide as often as possible."""

import random

import pytest

from tests.support.imports import import_file

CELL_CHOICES = {
    "Name": ["Lens", "Case", "Pouch", ""],
    "Tag": ["", "", "A", "a", "B", "C", "KC-00001"],
    "Serial": ["", "", "1", "2", "3"],
    "Barcode": ["", "", "", "A", "X", "Y", "4006381333931"],
    "Case": ["", "", "", "A", "B", "X", "Case", "Crate"],
    "Qty": ["", "", "2"],
    "Holder": ["", "", "Ada"],
}


def generate_sheet(generator):
    rows = [[generator.choice(cells) for cells in CELL_CHOICES.values()] for _ in range(6)]
    return "\n".join(",".join(row) for row in [CELL_CHOICES, *rows])


@pytest.mark.parametrize("seed", range(20))
async def test_importing_sheet_again_creates_no_item(admin, seed):
    generator = random.Random(seed)
    options = {"isOneItemPerUnit": generator.random() < 0.5}
    await import_file(admin, generate_sheet(generator), **options)
    sheet = generate_sheet(generator)
    await import_file(admin, sheet, **options)

    assert (await import_file(admin, sheet, **options))["createdCount"] == 0, sheet
