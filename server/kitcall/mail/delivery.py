"""Sends the outbox. Delivery is at least once: a row is deleted after the server accepts it."""

import logging
from datetime import timedelta

from aiosmtplib import SMTPDataError, SMTPRecipientsRefused
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from kitcall.core.clock import get_now
from kitcall.core.context import AppContext
from kitcall.mail.models import OutboxMail
from kitcall.mail.smtp import send_mail

logger = logging.getLogger(__name__)

FIRST_RETRY_DELAY = timedelta(seconds=15)
MAX_RETRY_DELAY = timedelta(minutes=15)
MAX_MAIL_AGE = timedelta(days=7)


async def deliver_mail(context: AppContext) -> None:
    """Send each due message, until one fails. The next scheduled run continues from there."""
    async with context.open_session() as session:
        while mail := await claim_due_mail(session):
            try:
                await send_mail(context.settings, mail)
            except Exception as error:
                await record_failure(session, mail, error)
                await session.commit()
                return
            await session.delete(mail)
            await session.commit()


async def claim_due_mail(session: AsyncSession) -> OutboxMail | None:
    """Lock one row until the commit. If the worker dies, its connection releases the lock."""
    statement = (
        select(OutboxMail)
        .where(OutboxMail.next_attempt_at <= get_now())
        .order_by(col(OutboxMail.next_attempt_at))
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    return (await session.exec(statement)).first()


async def record_failure(session: AsyncSession, mail: OutboxMail, error: Exception) -> None:
    now = get_now()
    if is_permanent_refusal(error) or now - mail.created_at > MAX_MAIL_AGE:
        logger.error("Mail %s was discarded after %s", mail.id, type(error).__name__)
        await session.delete(mail)
        return
    mail.next_attempt_at = now + get_retry_delay(mail.attempt_count)
    mail.attempt_count += 1
    logger.warning("Mail %s failed on attempt %d: %s", mail.id, mail.attempt_count, error)


def is_permanent_refusal(error: Exception) -> bool:
    """Return whether the server refused this message, as opposed to the connection or login."""
    if isinstance(error, SMTPRecipientsRefused):
        return all(refusal.code >= 500 for refusal in error.recipients)
    return isinstance(error, SMTPDataError) and error.code >= 500


def get_retry_delay(attempt_count: int) -> timedelta:
    # The exponent is bounded because timedelta overflows.
    return min(FIRST_RETRY_DELAY * (1 << min(attempt_count, 10)), MAX_RETRY_DELAY)
