from pathlib import Path

from fastapi import APIRouter
from fastapi.responses import FileResponse, HTMLResponse

from sniffwell.core.dependencies import AppDependencies
from sniffwell.public_pages.legal_documents import load_legal_document
from sniffwell.public_pages.rendering import render_page
from sniffwell.public_pages.schemas import LegalDocument, LegalDocumentType

router = APIRouter(tags=["public_pages"])


@router.get("/legal-documents/{type}")
def get_legal_document(type: LegalDocumentType) -> LegalDocument:
    return load_legal_document(type)


@router.get("/terms", include_in_schema=False)
def render_terms_page(dependencies: AppDependencies) -> HTMLResponse:
    document = load_legal_document(LegalDocumentType.TERMS)
    return render_page(dependencies.settings, "legal_document.html", document=document)


@router.get("/privacy", include_in_schema=False)
def render_privacy_page(dependencies: AppDependencies) -> HTMLResponse:
    document = load_legal_document(LegalDocumentType.PRIVACY)
    return render_page(dependencies.settings, "legal_document.html", document=document)


@router.get("/pages.css", include_in_schema=False)
def get_stylesheet() -> FileResponse:
    return FileResponse(Path(__file__).with_name("pages.css"), media_type="text/css")
