from dataclasses import dataclass
from enum import StrEnum, auto


class PdfLanguage(StrEnum):
    EN = auto()
    DE = auto()
    ES = auto()


@dataclass(frozen=True)
class PdfLabels:
    # The CLDR locale that formats dates and amounts.
    locale: str
    quote: str
    rental: str
    customer: str
    date: str
    rental_window: str
    prepared_by: str
    description: str
    quantity: str
    unit_price: str
    days: str
    amount: str
    subtotal: str
    discount: str
    shipping: str
    total: str
    terms: str


PDF_LABELS = {
    PdfLanguage.EN: PdfLabels(
        locale="en_GB",
        quote="Quote",
        rental="Rental",
        customer="Prepared for",
        date="Date",
        rental_window="Rental window",
        prepared_by="Your contact",
        description="Description",
        quantity="Qty",
        unit_price="Unit price",
        days="Days",
        amount="Amount",
        subtotal="Subtotal",
        discount="Discount",
        shipping="Shipping",
        total="Total",
        terms="Terms",
    ),
    PdfLanguage.DE: PdfLabels(
        locale="de",
        quote="Angebot",
        rental="Mietangebot",
        customer="Erstellt für",
        date="Datum",
        rental_window="Mietzeitraum",
        prepared_by="Ihr Kontakt",
        description="Bezeichnung",
        quantity="Menge",
        unit_price="Einzelpreis",
        days="Tage",
        amount="Betrag",
        subtotal="Zwischensumme",
        discount="Rabatt",
        shipping="Versand",
        total="Gesamt",
        terms="Konditionen",
    ),
    PdfLanguage.ES: PdfLabels(
        locale="es",
        quote="Presupuesto",
        rental="Alquiler",
        customer="Preparado para",
        date="Fecha",
        rental_window="Periodo de alquiler",
        prepared_by="Su contacto",
        description="Descripción",
        quantity="Cant.",
        unit_price="Precio unitario",
        days="Días",
        amount="Importe",
        subtotal="Subtotal",
        discount="Descuento",
        shipping="Envío",
        total="Total",
        terms="Condiciones",
    ),
}
