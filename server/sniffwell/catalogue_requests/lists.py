from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import Session, selectinload

from sniffwell.catalogue_requests.models import CatalogueRequest, CatalogueRequestStatus
from sniffwell.catalogue_requests.responses import build_request_summary
from sniffwell.catalogue_requests.schemas import CatalogueRequestPage
from sniffwell.core.pagination import fetch_page

_IS_PENDING = CatalogueRequest.status == CatalogueRequestStatus.PENDING


def list_own_requests(session: Session, user_id: int, cursor: str | None) -> CatalogueRequestPage:
    return _fetch_requests(session, CatalogueRequest.user_id == user_id, cursor, ascending=False)


def list_pending_requests(session: Session, cursor: str | None) -> CatalogueRequestPage:
    return _fetch_requests(session, _IS_PENDING, cursor, ascending=True)


def count_pending_requests(session: Session) -> int:
    return session.scalars(select(func.count()).where(_IS_PENDING)).one()


def _fetch_requests(
    session: Session, condition: ColumnElement[bool], cursor: str | None, *, ascending: bool
) -> CatalogueRequestPage:
    statement = (
        select(CatalogueRequest)
        .where(condition)
        .options(selectinload(CatalogueRequest.user), selectinload(CatalogueRequest.product))
    )
    requests, next_cursor = fetch_page(
        session, statement, [CatalogueRequest.id], cursor, ascending=ascending
    )
    items = [build_request_summary(request) for request in requests]
    return CatalogueRequestPage(items=items, next_cursor=next_cursor)
