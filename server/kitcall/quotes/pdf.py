from dataclasses import dataclass
from decimal import Decimal
from zoneinfo import ZoneInfo

from babel.dates import format_date, format_interval
from babel.numbers import format_currency, format_percent
from reportlab.lib.styles import ParagraphStyle
from reportlab.platypus import Flowable, KeepTogether, Spacer, Table

from kitcall.accounts.models import Member, Workspace
from kitcall.customers.models import Customer
from kitcall.pdf import colors
from kitcall.pdf.columns import build_columns
from kitcall.pdf.document import build_document, get_content_width
from kitcall.pdf.fonts import REGULAR_FONT
from kitcall.pdf.tables import HORIZONTAL_PADDING, Column, DataTable
from kitcall.pdf.text import BODY, CAPTION, HEADING, STRONG, TITLE, align_right, build_paragraph
from kitcall.quotes.models import Quote, QuoteKind
from kitcall.quotes.pdf_labels import PdfLabels
from kitcall.quotes.pricing import parse_lines
from kitcall.quotes.totals import compute_line_amount, compute_totals, get_billed_days

CONTENT_WIDTH = get_content_width()
SECTION_GAP = 24
SENDER = ParagraphStyle("sender", HEADING, textColor=colors.ACCENT, spaceAfter=6)
FIELD_LABEL = ParagraphStyle("field-label", CAPTION, spaceBefore=10, spaceAfter=2)


@dataclass(frozen=True)
class QuoteDocument:
    quote: Quote
    customer: Customer
    workspace: Workspace
    contact: Member
    labels: PdfLabels

    def format_title(self) -> str:
        is_rental = self.quote.kind is QuoteKind.RENTAL
        return f"{self.labels.rental if is_rental else self.labels.quote} Q-{self.quote.number:04}"

    def format_amount(self, amount: Decimal) -> str:
        # Amounts have two decimals in every currency, so the currency's own digits are ignored.
        return format_currency(
            amount, self.quote.currency, locale=self.labels.locale, currency_digits=False
        )


def render_quote_pdf(document: QuoteDocument) -> bytes:
    story = [
        build_paragraph(document.workspace.name, SENDER),
        build_paragraph(document.format_title(), TITLE),
        Spacer(0, SECTION_GAP),
        build_summary(document),
        Spacer(0, SECTION_GAP),
        build_line_table(document),
        KeepTogether([Spacer(0, 10), build_totals_table(document)]),
    ]
    if document.quote.terms:
        story += [Spacer(0, 10), *build_field(document.labels.terms, document.quote.terms, BODY)]
    return build_document(story, title=document.format_title(), author=document.workspace.name)


def build_field(label: str, value: str, style: ParagraphStyle = STRONG) -> list[Flowable]:
    return [build_paragraph(label, FIELD_LABEL), build_paragraph(value, style)]


def build_summary(document: QuoteDocument) -> Table:
    quote, customer, labels = document.quote, document.customer, document.labels
    details = (customer.address, customer.email, customer.phone)
    customer_column = build_field(labels.customer, customer.name)
    customer_column += [build_paragraph(detail) for detail in details if detail]

    issue_date = quote.created_at.astimezone(ZoneInfo(document.workspace.time_zone)).date()
    date_column = build_field(labels.date, format_date(issue_date, locale=labels.locale))
    if quote.start and quote.end:
        window = format_interval(quote.start, quote.end, "yMMMd", locale=labels.locale)
        date_column += build_field(labels.rental_window, window)

    contact_column = build_field(labels.prepared_by, document.contact.name)
    contact_column.append(build_paragraph(document.contact.email))
    return build_columns(
        [customer_column, date_column, contact_column],
        [CONTENT_WIDTH * share for share in (0.4, 0.28, 0.32)],
    )


def build_line_table(document: QuoteDocument) -> DataTable:
    labels = document.labels
    rows = [
        [
            line.label,
            str(line.qty),
            document.format_amount(line.unit_price),
            str(get_billed_days(line)),
            document.format_amount(compute_line_amount(line)),
        ]
        for line in parse_lines(document.quote)
    ]
    columns = [
        Column(labels.description, 0.42 * CONTENT_WIDTH),
        Column(labels.quantity, 0.1 * CONTENT_WIDTH, is_numeric=True),
        Column(labels.unit_price, 0.19 * CONTENT_WIDTH, is_numeric=True),
        Column(labels.days, 0.09 * CONTENT_WIDTH, is_numeric=True),
        Column(labels.amount, 0.2 * CONTENT_WIDTH, is_numeric=True),
    ]
    return DataTable(columns, rows)


def build_totals_table(document: QuoteDocument) -> Table:
    quote, labels = document.quote, document.labels
    totals = compute_totals(parse_lines(quote), quote.discount_pct, quote.shipping)
    rows = [(labels.subtotal, totals.subtotal, BODY)]
    if quote.discount_pct:
        percentage = format_percent(
            quote.discount_pct / 100, locale=labels.locale, decimal_quantization=False
        )
        rows.append((f"{labels.discount} {percentage}", -totals.discount, BODY))
    if quote.shipping:
        rows.append((labels.shipping, quote.shipping, BODY))
    rows.append((labels.total, totals.total, HEADING))

    cells = [
        [
            build_paragraph(label, style),
            build_paragraph(document.format_amount(amount), align_right(style)),
        ]
        for label, amount, style in rows
    ]
    return Table(
        cells,
        [CONTENT_WIDTH * 0.22, CONTENT_WIDTH * 0.26],
        hAlign="RIGHT",
        style=[
            ("FONTNAME", (0, 0), (-1, -1), REGULAR_FONT),
            ("LEFTPADDING", (0, 0), (-1, -1), HORIZONTAL_PADDING),
            ("RIGHTPADDING", (0, 0), (-1, -1), HORIZONTAL_PADDING),
            ("BOTTOMPADDING", (0, -2), (-1, -1), 9),
            ("TOPPADDING", (0, -1), (-1, -1), 9),
            ("BACKGROUND", (0, -1), (-1, -1), colors.ACCENT_TINT),
        ],
    )
