from http import HTTPStatus

from fastapi import APIRouter

from sniffwell.auth.dependencies import CurrentModerator
from sniffwell.core.dependencies import AppClock, RequestSession
from sniffwell.core.schemas import Id
from sniffwell.idempotency.dependencies import ResponseRecorder
from sniffwell.products import editing
from sniffwell.products.fields import ProductFields, ProductUpdate
from sniffwell.products.responses import build_product_detail
from sniffwell.products.schemas import (
    ProductDetail,
)

router = APIRouter(prefix="/moderator", tags=["products"])


@router.post("/products", status_code=HTTPStatus.CREATED)
def create_product(
    body: ProductFields,
    moderator: CurrentModerator,
    session: RequestSession,
    clock: AppClock,
    record_response: ResponseRecorder,
) -> ProductDetail:
    product = editing.create_staff_product(session, clock, moderator.id, body)
    response = build_product_detail(product)
    record_response(response)
    session.commit()
    return response


@router.put("/products/{id}")
def update_product(
    id: Id,
    body: ProductUpdate,
    moderator: CurrentModerator,
    session: RequestSession,
    clock: AppClock,
) -> ProductDetail:
    product = editing.update_staff_product(session, clock, moderator.id, id, body)
    session.commit()
    return build_product_detail(product)
