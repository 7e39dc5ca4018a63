from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from kitcall.accounts.dependencies import ADMIN_ONLY, CallerDep
from kitcall.core.dependencies import SessionDep
from kitcall.core.pagination import Page, PageRequestDep
from kitcall.core.records import get_record_or_raise
from kitcall.customers.models import Customer
from kitcall.pdf.responses import PDF_RESPONSES, render_pdf_response
from kitcall.quotes import service
from kitcall.quotes.models import Quote
from kitcall.quotes.pdf import QuoteDocument, render_quote_pdf
from kitcall.quotes.pdf_labels import PDF_LABELS, PdfLanguage
from kitcall.quotes.schemas import QuoteCreate, QuotePublic, QuoteUpdate
from kitcall.writes.writer import WriterDep

router = APIRouter(tags=["quotes"], dependencies=ADMIN_ONLY)


@router.get("/quotes")
async def list_quotes(
    caller: CallerDep,
    session: SessionDep,
    page_request: PageRequestDep,
    customer_id: Annotated[UUID | None, Query(alias="customerId")] = None,
) -> Page[QuotePublic]:
    """Quotes and rentals, newest first."""
    return await service.list_quotes(session, caller.workspace.id, page_request, customer_id)


@router.post("/quotes", status_code=201, response_model=QuotePublic)
async def create_quote(body: QuoteCreate, writer: WriterDep) -> Response:
    return await writer.run(lambda transaction: service.create_quote(transaction, body))


@router.get("/quotes/{quote_id}")
async def get_quote(quote_id: UUID, caller: CallerDep, session: SessionDep) -> QuotePublic:
    quote = await get_record_or_raise(session, Quote, caller.workspace.id, quote_id)
    return QuotePublic.model_validate(quote)


@router.put("/quotes/{quote_id}", response_model=QuotePublic)
async def update_quote(quote_id: UUID, body: QuoteUpdate, writer: WriterDep) -> Response:
    """`lines` replaces all lines."""
    return await writer.run(lambda transaction: service.update_quote(transaction, quote_id, body))


@router.delete("/quotes/{quote_id}", status_code=204)
async def delete_quote(quote_id: UUID, writer: WriterDep) -> Response:
    return await writer.run(lambda transaction: service.delete_quote(transaction, quote_id))


@router.get("/quotes/{quote_id}/pdf", response_class=Response, responses=PDF_RESPONSES)
async def get_quote_pdf(
    quote_id: UUID, caller: CallerDep, session: SessionDep, language: PdfLanguage = PdfLanguage.EN
) -> Response:
    """The PDF names the caller as the customer's contact."""
    quote = await get_record_or_raise(session, Quote, caller.workspace.id, quote_id)
    customer = await get_record_or_raise(session, Customer, caller.workspace.id, quote.customer_id)
    # Rendering can wait behind another document, and must not hold a connection meanwhile.
    await session.close()
    document = QuoteDocument(quote, customer, caller.workspace, caller.member, PDF_LABELS[language])
    return await render_pdf_response(
        lambda: render_quote_pdf(document), file_stem=f"{document.format_title()} {customer.name}"
    )
