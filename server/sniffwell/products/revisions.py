"""Numbers product changes in commit order, so that each process can update its search index."""

from collections.abc import Iterable
from typing import NamedTuple
from uuid import uuid4

from sqlalchemy import event, insert, select, update
from sqlalchemy.orm import Session

from sniffwell.products.models import CatalogueRevision, Product

_CHANGED_IDS_KEY = "changed_product_ids"
_SELECT_REVISION = select(CatalogueRevision.epoch, CatalogueRevision.number)
_INCREMENT_REVISION = update(CatalogueRevision).values(number=CatalogueRevision.number + 1)


class Revision(NamedTuple):
    epoch: str
    number: int


def get_revision(session: Session) -> Revision:
    """Return the latest committed revision. Its number is 0 until a product is written."""
    row = session.connection().execute(_SELECT_REVISION).first()
    return Revision(*row) if row else Revision(epoch="", number=0)


def mark_products_changed(session: Session, product_ids: Iterable[int]) -> None:
    """Give the products a new revision number when the transaction commits."""
    session.info.setdefault(_CHANGED_IDS_KEY, set()).update(product_ids)


@event.listens_for(Session, "before_commit")
def _assign_revision_number(session: Session) -> None:
    """Increment the counter, whose row lock makes revision numbers commit in ascending order.

    Every product write needs this lock. As the transaction's last lock it is held only for the
    commit, and cannot be part of a deadlock.
    """
    if session.in_nested_transaction() or not session.info.get(_CHANGED_IDS_KEY):
        return
    session.flush()
    while not session.connection().execute(_INCREMENT_REVISION).rowcount:
        session.execute(
            insert(CatalogueRevision)
            .values(id=1, epoch=uuid4().hex, number=0)
            .prefix_with("IGNORE", dialect="mysql")
            .prefix_with("OR IGNORE", dialect="sqlite")
        )
    session.execute(
        update(Product)
        .where(Product.id.in_(session.info.pop(_CHANGED_IDS_KEY)))
        .values(revision_number=select(CatalogueRevision.number).scalar_subquery())
        .execution_options(synchronize_session=False)
    )
