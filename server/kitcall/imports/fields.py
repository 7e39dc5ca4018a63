"""The fields that a column can fill, and the headers under which spreadsheets hold them."""

import re
from enum import StrEnum, auto

from kitcall.core.text import fold_text


class ImportField(StrEnum):
    ITEM_ID = auto()
    NAME = auto()
    ASSET_TAG = auto()
    SERIAL = auto()
    MANUFACTURER = auto()
    MODEL = auto()
    CATEGORY = auto()
    LOCATION = auto()
    CODES = auto()
    NFC_UID = auto()
    CASE = auto()
    IS_CASE = auto()
    KIT = auto()
    QUANTITY = auto()
    QUANTITY_UNIT = auto()
    DAY_RATE = auto()
    REPLACEMENT_VALUE = auto()
    WEIGHT = auto()
    ORIGIN_COUNTRY = auto()
    PURCHASE_DATE = auto()
    STATUS = auto()
    HOLDER_TYPE = auto()
    HOLDER_NAME = auto()
    HOLDER_FIRST_NAME = auto()
    HOLDER_LAST_NAME = auto()
    HOLDER_EMAIL = auto()
    CHECKOUT_LOCATION = auto()
    DUE_DATE = auto()
    NOTES = auto()


MULTI_COLUMN_FIELDS = {ImportField.CODES, ImportField.NOTES}

# English, German and Spanish headers. If several columns fit a field, the earlier header wins.
HEADER_LISTS = {
    ImportField.ITEM_ID: "kitcall id",
    ImportField.NAME: """name, asset name, item name, equipment name, gear name, product name,
        title, item, asset, equipment, gear, product, device, bezeichnung, artikelname, artikel,
        gerät, geraet, gegenstand, nombre, artículo, equipo, producto, item description,
        description, beschreibung, descripción""",
    ImportField.ASSET_TAG: """asset tag, tag, asset id, asset number, asset no, asset code,
        tag number, tag no, tag id, inventory number, inventory no, inventory id, inv no, item id,
        item number, item no, item code, equipment id, inventarnummer, inventar nr, inv nr,
        etikett, etiqueta, número de inventario, nº inventario, label, code, código, id""",
    ImportField.SERIAL: """serial, serial number, serial no, serial nr, serial num, s/n,
        seriennummer, serien nr, número de serie, nº de serie, nº serie, serie""",
    ImportField.MANUFACTURER: "manufacturer, brand, make, hersteller, marke, fabricante, marca",
    ImportField.MODEL: "model, model name, asset model, make and model, make model, modell, modelo",
    ImportField.CATEGORY: """category, kategorie, categoría, group, gruppe, department, dept,
        type, typ, tipo""",
    ImportField.LOCATION: """location, current location, default location, storage location,
        storage, shelf, room, where, standort, lagerort, lagerplatz, ort, ubicación, almacén""",
    ImportField.CODES: """codes, code, barcode, barcodes, qr, qr code, qr id, qr url, url,
        label url, ean, upc, gtin, strichcode, código, código de barras, barcode code128,
        barcode code39, barcode datamatrix, barcode externalqr, barcode ean13""",
    ImportField.NFC_UID: "nfc uid, nfc id",
    ImportField.CASE: """in case, case, parent case, case tag, case name, packed in, container,
        parent, flight case, koffer, im koffer, maleta, estuche""",
    ImportField.IS_CASE: "is case, is a case, ist koffer, es maleta",
    ImportField.KIT: "kit, kit name",
    ImportField.QUANTITY: "quantity, qty, count, pieces, pcs, anzahl, menge, stück, cantidad",
    ImportField.QUANTITY_UNIT: "unit of measure, einheit, unidad",
    ImportField.DAY_RATE: """day rate, daily rate, rental rate, rate per day, price per day,
        rental price, rate, tagessatz, tagespreis, tagesmiete, tarifa diaria, precio por día""",
    ImportField.REPLACEMENT_VALUE: """replacement value, replacement cost, insured value, value,
        valuation, purchase cost, purchase price, cost, price, unit price, current value,
        wiederbeschaffungswert, neuwert, wert, kaufpreis, preis, valor de reposición, valor,
        precio, coste""",
    ImportField.WEIGHT: "weight, gewicht, peso",
    ImportField.ORIGIN_COUNTRY: """country of origin, origin, origin country, made in,
        ursprungsland, herkunftsland, herkunft, país de origen, origen""",
    ImportField.PURCHASE_DATE: """purchase date, purchased, date purchased, purchased on,
        date of purchase, bought, kaufdatum, anschaffungsdatum, fecha de compra""",
    ImportField.STATUS: "status, estado",
    ImportField.HOLDER_TYPE: "checkout type",
    ImportField.HOLDER_NAME: """holder, held by, checked out to, checked out to full name,
        assigned to, custodian, custody, checked out, borrower, out with, ausgeliehen an,
        verliehen an, prestado a, asignado a""",
    ImportField.HOLDER_FIRST_NAME: "checked out to first name, first name, vorname",
    ImportField.HOLDER_LAST_NAME: "checked out to last name, last name, nachname, apellido",
    ImportField.HOLDER_EMAIL: """holder email, checked out to email, custodian email, email,
        email address, correo, correo electrónico""",
    ImportField.CHECKOUT_LOCATION: "checkout location",
    ImportField.DUE_DATE: """due back, due, due date, expected checkin, expected checkin date,
        return date, rückgabe, rückgabedatum, fällig, fecha de devolución""",
    ImportField.NOTES: """notes, note, asset notes, comment, comments, remarks, description,
        notiz, notizen, bemerkung, bemerkungen, kommentar, beschreibung, notas, comentarios,
        observaciones, descripción""",
}

# Shelf writes a custom field as `cf:Serial number,type:text`.
CUSTOM_FIELD_MARKUP = re.compile(r"^cf[:_]|,\s*type:.*$")
UNIT_SUFFIX = re.compile(r"[(\[].*|[\s_](in\s)?(kg|g|grams|lbs?|oz|eur|usd|gbp|chf)$")
MAX_HEADER_LENGTH = 200


def build_header_key(header: str) -> str:
    """Return `header` without case, accents, punctuation, spaces or a unit."""
    text = CUSTOM_FIELD_MARKUP.sub("", fold_text(header[:MAX_HEADER_LENGTH]).strip())
    return re.sub(r"[\W_]", "", UNIT_SUFFIX.sub("", text))


HEADER_KEYS = {
    field: [build_header_key(header) for header in header_list.split(",")]
    for field, header_list in HEADER_LISTS.items()
}
KNOWN_HEADER_KEYS = {key for keys in HEADER_KEYS.values() for key in keys}
