import pytest

from sniffwell.auth.service import REGISTRATION_COOLDOWN
from sniffwell.auth.sign_in_codes import CODE_LIFETIME_MINUTES
from sniffwell.auth.tokens import TOKEN_LIFETIME
from sniffwell.error_reports.jobs import ERROR_REPORT_RETENTION
from sniffwell.idempotency.jobs import RECORD_RETENTION
from sniffwell.media.service import UNATTACHED_UPLOAD_RETENTION
from tests.support.responses import get_body, get_error


@pytest.mark.parametrize("document_type", ["terms", "privacy"])
def test_page_contains_every_paragraph_of_app_document(client, document_type):
    sections = get_body(client.get(f"/legal-documents/{document_type}"))["sections"]
    paragraphs = [paragraph for section in sections for paragraph in section["paragraphs"]]

    html = client.get(f"/{document_type}").text

    assert {paragraph in html for paragraph in paragraphs} == {True}


@pytest.mark.parametrize(
    "expected_text",
    [
        f"code expires after {CODE_LIFETIME_MINUTES} minutes",
        f"signed in for {TOKEN_LIFETIME.days} days",
        f"Error reports are erased after {ERROR_REPORT_RETENTION.days} days",
        f"never use are erased after {UNATTACHED_UPLOAD_RETENTION.days} days",
        f"what you submit for {RECORD_RETENTION.days} days",
        f"your email address for {REGISTRATION_COOLDOWN.days} days",
    ],
)
def test_privacy_policy_states_actual_retention(client, expected_text):
    assert expected_text in client.get("/privacy").text


def test_unknown_document_type_is_refused(client):
    assert get_error(client.get("/legal-documents/cookies")) == (422, "VALIDATION_FAILED")


@pytest.mark.parametrize("path", ["/terms", "/privacy", "/account-deletion"])
def test_page_forbids_scripts_frames_and_external_resources(client, path):
    assert client.get(path).headers["Content-Security-Policy"] == (
        "default-src 'none'; style-src 'self'; form-action 'self'; "
        "base-uri 'none'; frame-ancestors 'none'"
    )


def test_stylesheet_is_served(client):
    assert client.get("/pages.css").headers["Content-Type"] == "text/css; charset=utf-8"


def test_page_links_to_support_address(client, dependencies):
    dependencies.settings.support_email = "help@example.com"

    assert 'href="mailto:help@example.com"' in client.get("/terms").text
