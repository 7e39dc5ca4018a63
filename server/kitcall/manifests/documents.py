"""A manifest as PDF and as CSV, with the columns of an ATA Carnet's general list."""

from collections.abc import AsyncIterator
from datetime import date
from decimal import Decimal

from babel.dates import format_date
from fastapi import Response
from reportlab.lib.pagesizes import A4, landscape
from reportlab.platypus import Flowable, Spacer

from kitcall.accounts.models import Workspace
from kitcall.core.clock import get_today
from kitcall.exports.spreadsheets import (
    SpreadsheetFormat,
    SpreadsheetRow,
    build_spreadsheet_response,
)
from kitcall.manifests.schemas import Manifest
from kitcall.manifests.service import LOCALE
from kitcall.pdf.columns import build_columns
from kitcall.pdf.document import build_document, get_content_width
from kitcall.pdf.responses import PdfResponse, render_pdf_response
from kitcall.pdf.tables import Column, DataTable
from kitcall.pdf.text import BODY, CAPTION, HEADING, TITLE, build_paragraph

PAGE_SIZE = landscape(A4)
COLUMN_WIDTH_RATIOS = (0.06, 0.31, 0.2, 0.07, 0.1, 0.12, 0.14)
NUMERIC_COLUMN_INDEXES = (3, 4, 5)
MISSING_MARK = "missing"


def convert_to_kilograms(grams: int | None) -> Decimal | None:
    return None if grams is None else Decimal(grams).scaleb(-3)


def build_headings(manifest: Manifest) -> list[str]:
    value_heading = f"Value ({manifest.currency})"
    return ["No.", "Description", "Serial", "Pieces", "Weight (kg)", value_heading, "Origin"]


def build_rows(manifest: Manifest) -> list[SpreadsheetRow]:
    """Return the lines and then the totals. Only a missing value is None."""
    rows: list[SpreadsheetRow] = [
        (
            line_number,
            line.description,
            line.serial or "",
            line.piece_count,
            convert_to_kilograms(line.weight_grams),
            line.value,
            line.origin_country,
        )
        for line_number, line in enumerate(manifest.lines, 1)
    ]
    total_weight = convert_to_kilograms(manifest.weight_grams)
    return [*rows, ("", "Total", "", manifest.piece_count, total_weight, manifest.value, "")]


async def build_csv_response(manifest: Manifest) -> Response:
    async def iterate_batches() -> AsyncIterator[list[SpreadsheetRow]]:
        yield build_rows(manifest)

    return await build_spreadsheet_response(
        SpreadsheetFormat.CSV,
        build_headings(manifest),
        iterate_batches(),
        file_stem=f"Manifest {manifest.title}",
    )


async def build_pdf_response(manifest: Manifest, workspace: Workspace) -> PdfResponse:
    today = get_today(workspace.time_zone)
    return await render_pdf_response(
        lambda: render_manifest(manifest, workspace.name, today),
        file_stem=f"Manifest {manifest.title}",
    )


def format_cell(value: object) -> str:
    if value is None:
        return MISSING_MARK
    return f"{value:,}" if isinstance(value, Decimal) else str(value)


def render_manifest(manifest: Manifest, owner: str, issued_on: date) -> bytes:
    width = get_content_width(PAGE_SIZE)
    columns = [
        Column(heading, COLUMN_WIDTH_RATIOS[index] * width, index in NUMERIC_COLUMN_INDEXES)
        for index, heading in enumerate(build_headings(manifest))
    ]
    rows = [list(map(format_cell, row)) for row in build_rows(manifest)]
    subject = [
        build_paragraph("For", CAPTION),
        build_paragraph(manifest.title, HEADING),
        build_paragraph(manifest.details),
    ]
    issuer = [
        build_paragraph("Issued by", CAPTION),
        build_paragraph(owner, HEADING),
        build_paragraph(format_date(issued_on, locale=LOCALE)),
    ]
    story: list[Flowable] = [
        build_paragraph("Equipment manifest", TITLE),
        Spacer(0, 14),
        build_columns([subject, issuer], [0.6 * width, 0.4 * width]),
        Spacer(0, 14),
        DataTable(columns, rows, has_totals_row=True),
        Spacer(0, 10),
        build_paragraph("Weights and values are for all pieces of a line.", CAPTION),
    ]
    if manifest.incomplete_line_count:
        notice = (
            f"Lines with missing details: {manifest.incomplete_line_count}. "
            "The totals leave out what is missing."
        )
        story.append(build_paragraph(notice, BODY))
    return build_document(
        story, title=f"Manifest: {manifest.title}", author=owner, page_size=PAGE_SIZE
    )
