from datetime import date
from enum import StrEnum

from sniffwell.core.schemas import ResponseModel


class LegalDocumentType(StrEnum):
    TERMS = "terms"
    PRIVACY = "privacy"


class LegalSection(ResponseModel):
    heading: str
    paragraphs: list[str]


class LegalDocument(ResponseModel):
    title: str
    updated_on: date
    summary: str
    sections: list[LegalSection]
