"""The terms and the privacy policy. The web pages and the app render the same files."""

import tomllib
from functools import cache
from pathlib import Path

from sniffwell.public_pages.schemas import LegalDocument, LegalDocumentType

_DOCUMENT_DIRECTORY = Path(__file__).with_name("documents")


@cache
def load_legal_document(document_type: LegalDocumentType) -> LegalDocument:
    with (_DOCUMENT_DIRECTORY / f"{document_type}.toml").open("rb") as file:
        return LegalDocument.model_validate(tomllib.load(file))
