import pytest
from pydantic import ValidationError

from sniffwell.core.settings import ApiSettings


def test_support_email_is_required(monkeypatch):
    monkeypatch.delenv("SUPPORT_EMAIL", raising=False)

    with pytest.raises(ValidationError, match="support_email"):
        ApiSettings(jwt_secret="a" * 32)


def test_secret_under_32_characters_is_refused():
    with pytest.raises(ValidationError, match="jwt_secret"):
        ApiSettings(jwt_secret="a" * 31, support_email="support@example.com")
