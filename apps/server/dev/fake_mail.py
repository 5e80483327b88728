from email import message_from_bytes, policy
from email.message import Message

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

from dev.environment import HOST


class FakeMailServer:
    """A loopback SMTP server that keeps what it receives."""

    def __init__(self, port: int) -> None:
        self.messages: list[Message] = []
        self.reply = "250 OK"
        self._controller = Controller(self, hostname=HOST, port=port, ready_timeout=30)

    def __enter__(self) -> "FakeMailServer":
        self._controller.start()
        return self

    def __exit__(self, *_: object) -> None:
        self._controller.stop()

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        content = envelope.original_content or b""
        self.messages.append(message_from_bytes(content, policy=policy.default))
        return self.reply

    def get_code(self, email: str) -> str:
        """Return the sign-in code in the newest message to `email`."""
        message = next(message for message in reversed(self.messages) if message["To"] == email)
        return str(message["Subject"]).split()[0]
