"""A local SMTP server that keeps what it receives in memory and relays nothing."""

import asyncio
from dataclasses import dataclass
from email import message_from_bytes, policy

from aiosmtpd.smtp import SMTP, Envelope, Session


@dataclass(frozen=True)
class ReceivedMail:
    recipient: str
    subject: str
    text: str
    html: str
    headers: dict[str, str]


def parse_mail(recipient: str, content: bytes) -> ReceivedMail:
    message = message_from_bytes(content, policy=policy.default)
    bodies = {
        part.get_content_type(): part.get_content()
        for part in message.walk()
        if not part.is_multipart()
    }
    return ReceivedMail(
        recipient=recipient,
        subject=str(message["Subject"]),
        text=bodies.get("text/plain", ""),
        html=bodies.get("text/html", ""),
        headers={name: str(value) for name, value in message.items()},
    )


class LocalSmtpServer:
    """Listens on loopback. With `port` 0, it takes a free port and keeps it across restarts."""

    def __init__(self, port: int = 0) -> None:
        self.port = port
        self.messages: list[ReceivedMail] = []

    @property
    def url(self) -> str:
        return f"smtp://127.0.0.1:{self.port}"

    async def start(self) -> None:
        self._server = await asyncio.get_running_loop().create_server(
            lambda: SMTP(self, hostname="localhost", enable_SMTPUTF8=True), "127.0.0.1", self.port
        )
        self.port = self._server.sockets[0].getsockname()[1]

    def stop(self) -> None:
        self._server.close()

    def get_messages(self, recipient: str) -> list[ReceivedMail]:
        return [message for message in self.messages if message.recipient == recipient]

    # aiosmtpd finds this hook by its name.
    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        for recipient in envelope.rcpt_tos:
            self.messages.append(parse_mail(recipient, envelope.original_content or b""))
        return "250 OK"
