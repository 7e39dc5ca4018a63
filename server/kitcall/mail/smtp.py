from email.message import EmailMessage
from email.utils import format_datetime, parseaddr
from urllib.parse import unquote, urlsplit

import aiosmtplib

from kitcall.core.settings import Settings
from kitcall.mail.models import OutboxMail

SMTP_TIMEOUT_SECONDS = 20


def sanitize_header(value: str) -> str:
    """Return `value` on one line, with no encoded word that could decode to a line break."""
    return " ".join(value.replace("=?", "=_?").split())


def build_message(mail: OutboxMail, sender: str) -> EmailMessage:
    message = EmailMessage()
    message["From"] = sender
    message["To"] = sanitize_header(mail.recipient)
    message["Subject"] = sanitize_header(mail.subject)
    message["Date"] = format_datetime(mail.created_at)
    # The same on every attempt, so that a mail client can drop a duplicate.
    message["Message-ID"] = f"<{mail.id}@{parseaddr(sender)[1].rpartition('@')[2]}>"
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(mail.text_body)
    message.add_alternative(mail.html_body, subtype="html")
    return message


async def send_mail(settings: Settings, mail: OutboxMail) -> None:
    """Send `mail` to SMTP_URL: smtps:// for implicit TLS, or smtp:// for STARTTLS."""
    url = urlsplit(settings.smtp_url)
    uses_implicit_tls = url.scheme == "smtps"
    await aiosmtplib.send(
        build_message(mail, settings.mail_from),
        recipients=[mail.recipient],
        hostname=url.hostname,
        port=url.port,
        username=url.username and unquote(url.username),
        password=url.password and unquote(url.password),
        use_tls=uses_implicit_tls,
        # STARTTLS is required with credentials, and otherwise used if the server offers it.
        start_tls=True if url.username and not uses_implicit_tls else None,
        timeout=SMTP_TIMEOUT_SECONDS,
    )
