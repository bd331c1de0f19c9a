"""Outgoing email: one layout in text and HTML, and delivery over SMTP."""

import smtplib
import ssl
from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from typing import Protocol

from jinja2 import Environment, PackageLoader

from sniffwell.core.settings import SmtpSettings

SMTP_TIMEOUT_SECONDS = 10

_TEMPLATES = Environment(loader=PackageLoader("sniffwell.core"), autoescape=True)


@dataclass(frozen=True)
class Email:
    recipient: str
    subject: str
    introduction: str
    highlight: str
    closing: str

    def render_text(self) -> str:
        return f"{self.introduction}\n\n{self.highlight}\n\n{self.closing}\n\nSniffwell\n"

    def render_html(self) -> str:
        return _TEMPLATES.get_template("email.html").render(email=self)


class MailDeliveryError(Exception):
    pass


class Mailer(Protocol):
    def send_email(self, email: Email) -> None:
        """Deliver email or raise MailDeliveryError."""


class SmtpMailer:
    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings
        self._tls_context = ssl.create_default_context()

    def send_email(self, email: Email) -> None:
        settings = self._settings
        try:
            with self._open_connection() as connection:
                if settings.smtp_security == "starttls":
                    connection.starttls(context=self._tls_context)
                if settings.smtp_username:
                    password = settings.smtp_password.get_secret_value()
                    connection.login(settings.smtp_username, password)
                connection.send_message(self._build_message(email), to_addrs=[email.recipient])
        except OSError as error:
            # The SMTP reply can quote the recipient, which must stay out of the log.
            raise MailDeliveryError(
                f"smtp_host={settings.smtp_host} failed with {type(error).__name__}"
            ) from None

    def _open_connection(self) -> smtplib.SMTP:
        host, port = self._settings.smtp_host, self._settings.smtp_port
        if self._settings.smtp_security == "tls":
            return smtplib.SMTP_SSL(
                host, port, timeout=SMTP_TIMEOUT_SECONDS, context=self._tls_context
            )
        return smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_SECONDS)

    def _build_message(self, email: Email) -> EmailMessage:
        _, sender_address = parseaddr(self._settings.mail_from)
        message = EmailMessage()
        message["From"] = self._settings.mail_from
        message["To"] = email.recipient
        message["Subject"] = " ".join(email.subject.split())
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=sender_address.rpartition("@")[2])
        message.set_content(email.render_text())
        message.add_alternative(email.render_html(), subtype="html")
        return message
