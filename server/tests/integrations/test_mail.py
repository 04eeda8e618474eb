from email import message_from_bytes, policy
from socketserver import StreamRequestHandler, TCPServer
from threading import Thread

import pytest
from fastapi_mail import ConnectionConfig

from tinlet.integrations.mail import MailDeliveryError, RecipientRefusedError, SmtpMailer


class SmtpHandler(StreamRequestHandler):
    """The part of RFC 5321 that one delivery needs. The server's replies can be overridden."""

    def handle(self):
        self.send_reply("GREETING", default="220 ready")
        for line in self.rfile:
            command = line[:4].decode()
            if command == "DATA":
                self.send_reply(command, default="354 continue")
                content = b"".join(iter(self.rfile.readline, b".\r\n"))
                self.server.messages.append(message_from_bytes(content, policy=policy.default))
            self.send_reply(command, default="221 closing" if command == "QUIT" else "250 accepted")

    def send_reply(self, command, *, default):
        self.wfile.write(f"{self.server.reply_by_command.get(command, default)}\r\n".encode())


@pytest.fixture
def smtp_server():
    with TCPServer(("127.0.0.1", 0), SmtpHandler) as server:
        server.messages = []
        server.reply_by_command = {}
        Thread(target=server.handle_request, daemon=True).start()
        yield server


def send_mail(smtp_server):
    configuration = ConnectionConfig(
        MAIL_SERVER="127.0.0.1",
        MAIL_PORT=smtp_server.server_address[1],
        MAIL_STARTTLS=False,
        MAIL_SSL_TLS=False,
        MAIL_USERNAME="",
        MAIL_PASSWORD="",
        USE_CREDENTIALS=False,
        MAIL_FROM="support@example.com",
        LOCAL_HOSTNAME="localhost",
    )
    SmtpMailer(configuration).send_mail(
        recipient="staff@example.com", subject="Gießast 模型", body="Größe"
    )


def test_mail_with_non_ascii_text_is_delivered(smtp_server):
    send_mail(smtp_server)

    [message] = smtp_server.messages
    assert message["To"] == "staff@example.com"
    assert message["Subject"] == "Gießast 模型"
    assert message.get_body().get_content() == "Größe"


def test_refused_recipient_raises_recipient_refused_error(smtp_server):
    smtp_server.reply_by_command["RCPT"] = "550 unknown user"

    with pytest.raises(RecipientRefusedError, match="SMTP status 550"):
        send_mail(smtp_server)


@pytest.mark.parametrize("command", ["GREETING", "MAIL"])
def test_outage_raises_mail_delivery_error(smtp_server, command):
    smtp_server.reply_by_command[command] = "421 unavailable"

    with pytest.raises(MailDeliveryError):
        send_mail(smtp_server)
