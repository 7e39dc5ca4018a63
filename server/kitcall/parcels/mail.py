from babel.dates import format_date, format_interval

from kitcall.mail.outbox import enqueue_mail
from kitcall.parcels.models import Parcel, ParcelStatus
from kitcall.writes.transaction import Transaction

LOCALE = "en_GB"

STATUS_PHRASES = {
    ParcelStatus.CREATED: "is waiting to be shipped",
    ParcelStatus.IN_TRANSIT: "is in transit",
    ParcelStatus.DELIVERED: "was delivered",
    ParcelStatus.EXCEPTION: "has a delivery problem",
}


def enqueue_status_mail(transaction: Transaction, parcel: Parcel) -> None:
    phrase = STATUS_PHRASES[parcel.status]
    summary = f"{transaction.workspace.name} reports that this parcel {phrase}."
    enqueue_parcel_mail(transaction, parcel, phrase, summary)


def enqueue_late_mail(transaction: Transaction, parcel: Parcel) -> None:
    due_date = format_date(parcel.transit_to, locale=LOCALE)
    summary = f"This parcel was due by {due_date} and is still in transit."
    enqueue_parcel_mail(transaction, parcel, "is late", summary)


def enqueue_parcel_mail(
    transaction: Transaction, parcel: Parcel, phrase: str, summary: str
) -> None:
    if parcel.notify_email is None:
        return
    window = format_interval(parcel.transit_from, parcel.transit_to, "yMMMd", locale=LOCALE)
    rows = [
        ("Tracking number", parcel.tracking_no),
        ("Carrier", parcel.carrier),
        ("Contents", parcel.contents),
        ("Transit window", window),
    ]
    enqueue_mail(
        transaction,
        recipient=parcel.notify_email,
        subject=f"Parcel {parcel.tracking_no} {phrase}",
        template="parcels/templates/update",
        summary=summary,
        rows=[(label, value) for label, value in rows if value],
    )
