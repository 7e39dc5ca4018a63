from dataclasses import dataclass
from enum import StrEnum, auto

from reportlab.lib.pagesizes import A4, LETTER
from reportlab.lib.units import inch, mm


class LabelLayout(StrEnum):
    A4_21 = auto()
    A4_65 = auto()
    LETTER_10 = auto()
    LETTER_30 = auto()
    ROLL_62X29 = auto()
    ROLL_57X32 = auto()


@dataclass(frozen=True)
class LabelGrid:
    """Labels in a grid that is centred on its page. Lengths are in points."""

    page_size: tuple[float, float]
    label_width: float
    label_height: float
    column_count: int = 1
    row_count: int = 1
    column_gap: float = 0

    @property
    def labels_per_page(self) -> int:
        return self.column_count * self.row_count

    def get_label_origin(self, index: int) -> tuple[float, float]:
        """Return the lower left corner of a page's label. Labels count in reading order."""
        row_index, column_index = divmod(index, self.column_count)
        column_pitch = self.label_width + self.column_gap
        left = (self.page_size[0] - self.column_count * column_pitch + self.column_gap) / 2
        top = (self.page_size[1] + self.row_count * self.label_height) / 2
        return left + column_index * column_pitch, top - (row_index + 1) * self.label_height


LABEL_GRIDS = {
    # Avery L7160 and L7651
    LabelLayout.A4_21: LabelGrid(A4, 63.5 * mm, 38.1 * mm, 3, 7, 2.54 * mm),
    LabelLayout.A4_65: LabelGrid(A4, 38.1 * mm, 21.2 * mm, 5, 13, 2.54 * mm),
    # Avery 5163 and 5160
    LabelLayout.LETTER_10: LabelGrid(LETTER, 4 * inch, 2 * inch, 2, 5, 0.1875 * inch),
    LabelLayout.LETTER_30: LabelGrid(LETTER, 2.625 * inch, 1 * inch, 3, 10, 0.125 * inch),
    # Brother DK-11209 and Dymo 11354
    LabelLayout.ROLL_62X29: LabelGrid((62 * mm, 29 * mm), 62 * mm, 29 * mm),
    LabelLayout.ROLL_57X32: LabelGrid((57 * mm, 32 * mm), 57 * mm, 32 * mm),
}
