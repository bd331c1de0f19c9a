import pytest
from typer.testing import CliRunner

from sniffwell.cli import cli
from tests.support.responses import get_body

pytestmark = pytest.mark.usefixtures("command_environment")


def test_grant_moderator_changes_role(member):
    CliRunner().invoke(cli, ["grant-moderator", "Alice@Example.com"])

    assert get_body(member.get("/me"))["role"] == "moderator"


def test_revoke_moderator_changes_role(moderator):
    CliRunner().invoke(cli, ["revoke-moderator", moderator.email])

    assert get_body(moderator.get("/me"))["role"] == "member"


def test_grant_moderator_names_unknown_address():
    result = CliRunner().invoke(cli, ["grant-moderator", "unknown@example.com"])

    assert result.exit_code == 1
    assert "email=unknown@example.com" in result.output


def test_repeated_migrate_keeps_breeds(client):
    expected_breeds = get_body(client.get("/breeds"))

    assert CliRunner().invoke(cli, ["migrate"]).exit_code == 0
    assert get_body(client.get("/breeds")) == expected_breeds


def test_missing_setting_is_named(monkeypatch):
    monkeypatch.delenv("DATABASE_URL")

    assert "DATABASE_URL" in CliRunner().invoke(cli, ["migrate"]).output


def test_database_url_with_other_dialect_is_refused(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "sqlite://")

    assert "must start with mysql+pymysql://" in CliRunner().invoke(cli, ["migrate"]).output
