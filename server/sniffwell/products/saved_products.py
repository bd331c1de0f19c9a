from sqlalchemy import delete, select
from sqlalchemy.orm import Session, joinedload

from sniffwell.core.pagination import CursorPage, fetch_page
from sniffwell.products.models import SavedProduct
from sniffwell.products.responses import build_product_summary
from sniffwell.products.schemas import ProductSummary
from sniffwell.products.service import get_product
from sniffwell.users.service import lock_user


def list_saved_products(
    session: Session, user_id: int, cursor: str | None
) -> CursorPage[ProductSummary]:
    statement = (
        select(SavedProduct).filter_by(user_id=user_id).options(joinedload(SavedProduct.product))
    )
    rows, next_cursor = fetch_page(session, statement, [SavedProduct.id], cursor)
    items = [build_product_summary(row.product) for row in rows]
    return CursorPage[ProductSummary](items=items, next_cursor=next_cursor)


def is_product_saved(session: Session, user_id: int, product_id: int) -> bool:
    statement = select(SavedProduct.id).filter_by(user_id=user_id, product_id=product_id)
    return session.scalar(statement) is not None


def save_product(session: Session, user_id: int, product_id: int) -> None:
    lock_user(session, user_id)
    product = get_product(session, product_id)
    if not is_product_saved(session, user_id, product.id):
        session.add(SavedProduct(user_id=user_id, product_id=product.id))


def unsave_product(session: Session, user_id: int, product_id: int) -> None:
    session.execute(delete(SavedProduct).filter_by(user_id=user_id, product_id=product_id))


def delete_saved_products(session: Session, user_id: int) -> None:
    session.execute(delete(SavedProduct).filter_by(user_id=user_id))
