"""A moderator's edits, with their audit entries."""

from sqlalchemy.orm import Session

from sniffwell.audit_log.models import AuditAction
from sniffwell.audit_log.service import Snapshot, record_moderator_action
from sniffwell.core.clock import Clock
from sniffwell.core.versions import check_version
from sniffwell.media.service import adopt_uploads
from sniffwell.products import service
from sniffwell.products.enums import ProductSource
from sniffwell.products.fields import ProductFields, ProductUpdate
from sniffwell.products.models import Product
from sniffwell.users.models import User
from sniffwell.users.service import lock_user


def create_staff_product(
    session: Session, clock: Clock, moderator_id: int, fields: ProductFields
) -> Product:
    moderator = lock_user(session, moderator_id)
    adopt_uploads(session, moderator.id, fields.image_urls)
    product = service.create_product(session, clock, fields, ProductSource.STAFF)
    _record_edit(session, clock, moderator, AuditAction.PRODUCT_CREATED, product, before={})
    return product


def update_staff_product(
    session: Session, clock: Clock, moderator_id: int, product_id: int, fields: ProductUpdate
) -> Product:
    moderator = lock_user(session, moderator_id)
    product = service.lock_product(session, product_id)
    check_version(product, fields.version)
    before = service.build_product_fields(product)
    adopt_uploads(session, moderator.id, fields.image_urls)
    service.update_product(session, clock, product, fields, ProductSource.STAFF)
    _record_edit(session, clock, moderator, AuditAction.PRODUCT_UPDATED, product, before)
    return product


def _record_edit(
    session: Session,
    clock: Clock,
    moderator: User,
    action: AuditAction,
    product: Product,
    before: Snapshot,
) -> None:
    record_moderator_action(
        session,
        clock,
        moderator,
        action,
        subject_id=product.id,
        subject_title=product.full_name,
        before=before,
        after=service.build_product_fields(product),
    )
