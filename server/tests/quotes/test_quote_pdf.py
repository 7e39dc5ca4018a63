import pytest

from tests.support.clients import sign_up
from tests.support.office import build_line, create_customer, create_quote
from tests.support.pdf import extract_page_texts


async def fetch_page_texts(client, quote, **params):
    response = await client.get(f"/quotes/{quote['id']}/pdf", params=params)
    assert response.headers["Content-Type"] == "application/pdf"
    return extract_page_texts(response.content)


@pytest.mark.parametrize(
    ("language", "expected_totals"),
    [
        ("en", "Subtotal €400.00 Discount 10% -€40.00 Shipping €20.00 Total €380.00"),
        ("de", "Zwischensumme 400,00 € Rabatt 10 % -40,00 € Versand 20,00 € Gesamt 380,00 €"),
        ("es", "Subtotal 400,00 € Descuento 10 % -40,00 € Envío 20,00 € Total 380,00 €"),
    ],
)
async def test_pdf_prints_the_totals_in_the_language(app, context, language, expected_totals):
    admin = await sign_up(app, currency="EUR")
    lines = [build_line(qty=2, unitPrice="50", days=3), build_line()]
    quote = await create_quote(admin, lines=lines, discountPct="10", shipping="20")

    [text] = await fetch_page_texts(admin, quote, language=language)

    assert expected_totals in text


async def test_pdf_prints_names_verbatim(admin):
    customer = await create_customer(admin, name="Łódź <Film> & Söhne")
    quote = await create_quote(admin, customerId=customer["id"])

    [text] = await fetch_page_texts(admin, quote)

    assert "Łódź <Film> & Söhne" in text


async def test_pdf_omits_the_private_notes_on_the_customer(admin):
    customer = await create_customer(admin, notes="Pays late")
    quote = await create_quote(admin, customerId=customer["id"])

    [text] = await fetch_page_texts(admin, quote)

    assert "Pays late" not in text


async def test_pdf_continues_long_content_on_further_pages(admin):
    customer = await create_customer(admin, name="W" * 200, address="a\n" * 250)
    lines = [build_line(label="W" * 200, qty=9999, unitPrice="999999999.99", days=3650)] * 30
    terms = "Clause\n" * 200 + "Last clause"
    quote = await create_quote(admin, customerId=customer["id"], lines=lines, terms=terms)

    texts = await fetch_page_texts(admin, quote)

    assert "Last clause" in texts[-1]


async def test_pdf_of_a_quote_without_lines_has_its_title(admin):
    [text] = await fetch_page_texts(admin, await create_quote(admin, kind="rental", lines=[]))

    assert "Rental Q-0001" in text


async def test_pdf_is_refused_to_a_member(admin, member):
    quote = await create_quote(admin)

    assert (await member.get(f"/quotes/{quote['id']}/pdf")).status_code == 403


async def test_pdf_does_not_exist_for_another_workspace(admin, outsider):
    quote = await create_quote(admin)

    assert (await outsider.get(f"/quotes/{quote['id']}/pdf")).status_code == 404
