from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Query, Request, Response

from sniffwell.auth.dependencies import CurrentUser
from sniffwell.core.dependencies import AppClock, AppDependencies, RequestSession
from sniffwell.core.pagination import CursorPage, CursorParameter
from sniffwell.core.schemas import Id
from sniffwell.products import saved_products, service
from sniffwell.products.nutrition_details import build_daily_portion
from sniffwell.products.responses import build_product_detail
from sniffwell.products.schemas import (
    DailyPortion,
    PortionParameters,
    ProductDetail,
    ProductPage,
    ProductSearch,
    ProductSummary,
    SavedProductStatus,
)
from sniffwell.products.search.batching import SearchBatcher

router = APIRouter(tags=["products"])


@router.get("/products", response_model=ProductPage)
async def list_products(
    search: Annotated[ProductSearch, Query()], request: Request, dependencies: AppDependencies
) -> Response:
    batcher: SearchBatcher = request.app.state.search_batcher
    page_json = await batcher.find_page_json(dependencies.database, search)
    return Response(page_json, media_type="application/json")


@router.get("/products/{id}")
def get_product(id: Id, session: RequestSession) -> ProductDetail:
    return build_product_detail(service.get_product(session, id))


@router.get("/products/{id}/portion")
def get_daily_portion(
    id: Id, pet: Annotated[PortionParameters, Query()], session: RequestSession, clock: AppClock
) -> DailyPortion:
    return build_daily_portion(service.get_product(session, id), pet, clock.get_today())


@router.get("/saved-products")
def list_saved_products(
    user: CurrentUser, session: RequestSession, cursor: CursorParameter = None
) -> CursorPage[ProductSummary]:
    return saved_products.list_saved_products(session, user.id, cursor)


@router.get("/saved-products/{id}")
def get_saved_product_status(
    id: Id, user: CurrentUser, session: RequestSession
) -> SavedProductStatus:
    return SavedProductStatus(saved=saved_products.is_product_saved(session, user.id, id))


@router.put("/saved-products/{id}", status_code=HTTPStatus.NO_CONTENT)
def save_product(id: Id, user: CurrentUser, session: RequestSession) -> None:
    saved_products.save_product(session, user.id, id)
    session.commit()


@router.delete("/saved-products/{id}", status_code=HTTPStatus.NO_CONTENT)
def unsave_product(id: Id, user: CurrentUser, session: RequestSession) -> None:
    saved_products.unsave_product(session, user.id, id)
    session.commit()
