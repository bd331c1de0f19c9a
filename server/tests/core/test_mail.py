import socket

import pytest

from sniffwell.core.mail import Email, MailDeliveryError, SmtpMailer
from sniffwell.core.settings import SmtpSettings

EMAIL = Email("owner@example.com", "Subject", "Introduction", "<b>Duck & Pea</b>", "Closing")


def test_html_part_escapes_text():
    assert "&lt;b&gt;Duck &amp; Pea&lt;/b&gt;" in EMAIL.render_html()


def test_refused_connection_raises_mail_delivery_error():
    with socket.socket() as unlistening_socket:
        unlistening_socket.bind(("127.0.0.1", 0))
        _, port = unlistening_socket.getsockname()
        settings = SmtpSettings(smtp_host="127.0.0.1", smtp_port=port, mail_from="a@example.com")

        with pytest.raises(MailDeliveryError):
            SmtpMailer(settings).send_email(EMAIL)
