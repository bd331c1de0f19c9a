"""Approval and rejection. Each also notifies the member and writes the audit entry."""

from sqlalchemy.orm import Session

from sniffwell.audit_log.models import AuditAction
from sniffwell.audit_log.service import record_moderator_action
from sniffwell.catalogue_requests.models import CatalogueRequest, CatalogueRequestStatus
from sniffwell.catalogue_requests.responses import build_requested_product
from sniffwell.catalogue_requests.schemas import CatalogueRequestApproval
from sniffwell.core.clock import Clock
from sniffwell.core.database import get_row, lock_row
from sniffwell.core.error_codes import ErrorCode
from sniffwell.core.errors import ApiError, InvalidFieldError
from sniffwell.core.versions import check_version
from sniffwell.live_updates.models import LiveUpdateType
from sniffwell.live_updates.service import publish_live_update
from sniffwell.media.service import adopt_uploads
from sniffwell.notifications.models import NotificationType
from sniffwell.notifications.service import notify_user
from sniffwell.products import service as products
from sniffwell.products.enums import ProductSource
from sniffwell.products.fields import MAX_IMAGE_COUNT, LabelFields, ProductFields
from sniffwell.products.models import Product
from sniffwell.products.names import format_full_name
from sniffwell.users.models import User
from sniffwell.users.service import lock_users

_NOTIFICATION_TYPES = {
    CatalogueRequestStatus.APPROVED: NotificationType.CATALOGUE_REQUEST_APPROVED,
    CatalogueRequestStatus.REJECTED: NotificationType.CATALOGUE_REQUEST_REJECTED,
}
_AUDIT_ACTIONS = {
    CatalogueRequestStatus.APPROVED: AuditAction.CATALOGUE_REQUEST_APPROVED,
    CatalogueRequestStatus.REJECTED: AuditAction.CATALOGUE_REQUEST_REJECTED,
}


def approve_request(
    session: Session,
    clock: Clock,
    moderator_id: int,
    request_id: int,
    approval: CatalogueRequestApproval,
) -> CatalogueRequest:
    moderator, request = _lock_pending_request(session, moderator_id, request_id)
    product = _lock_reviewed_product(session, request, approval.product_version)
    previous_fields = products.build_product_fields(product) if product else None
    fields = ProductFields(
        **approval.model_dump(include=set(LabelFields.model_fields)),
        image_urls=_adopt_photos(session, request, product, approval.adopted_photo_urls),
    )
    if product is None:
        request.product = products.create_product(session, clock, fields, ProductSource.REQUEST)
    elif fields != previous_fields:
        products.update_product(session, clock, product, fields, ProductSource.REQUEST)
    request.status = CatalogueRequestStatus.APPROVED
    request.staff_note = approval.staff_note
    _record_decision(session, clock, moderator, request, before=previous_fields, after=fields)
    return request


def reject_request(
    session: Session, clock: Clock, moderator_id: int, request_id: int, staff_note: str
) -> CatalogueRequest:
    moderator, request = _lock_pending_request(session, moderator_id, request_id)
    request.status = CatalogueRequestStatus.REJECTED
    request.staff_note = staff_note
    _record_decision(session, clock, moderator, request, before=None, after=None)
    return request


def _lock_pending_request(
    session: Session, moderator_id: int, request_id: int
) -> tuple[User, CatalogueRequest]:
    member_id = get_row(session, CatalogueRequest, request_id).user_id
    users = lock_users(session, [moderator_id, member_id])
    request = lock_row(session, CatalogueRequest, request_id)
    if request.status is not CatalogueRequestStatus.PENDING:
        raise ApiError(
            ErrorCode.ALREADY_DECIDED, f"request_id={request.id} has status={request.status}"
        )
    return users[moderator_id], request


def _lock_reviewed_product(
    session: Session, request: CatalogueRequest, expected_version: int | None
) -> Product | None:
    if request.product_id is None:
        return None
    if expected_version is None:
        raise InvalidFieldError(
            "productVersion", f"productVersion is required for type={request.type}"
        )
    product = products.lock_product(session, request.product_id)
    check_version(product, expected_version)
    return product


def _adopt_photos(
    session: Session, request: CatalogueRequest, product: Product | None, photo_urls: list[str]
) -> list[str]:
    """Transfer photo_urls to the catalogue, and return the product's images with them appended."""
    if not set(photo_urls) <= set(request.photo_urls):
        raise InvalidFieldError(
            "adoptedPhotoUrls", f"adoptedPhotoUrls must be photos of request_id={request.id}"
        )
    image_urls = list(dict.fromkeys([*(product.image_urls if product else []), *photo_urls]))
    if len(image_urls) > MAX_IMAGE_COUNT:
        raise InvalidFieldError(
            "adoptedPhotoUrls", f"image_count={len(image_urls)} exceeds {MAX_IMAGE_COUNT}"
        )
    adopt_uploads(session, request.user_id, photo_urls)
    return image_urls


def _record_decision(
    session: Session,
    clock: Clock,
    moderator: User,
    request: CatalogueRequest,
    *,
    before: ProductFields | None,
    after: ProductFields | None,
) -> None:
    product = build_requested_product(request)
    title = format_full_name(product.brand, product.name)
    notification_type = _NOTIFICATION_TYPES[request.status]
    notify_user(
        session, clock, request.user, notification_type, subject_id=request.id, subject_title=title
    )
    record_moderator_action(
        session,
        clock,
        moderator,
        _AUDIT_ACTIONS[request.status],
        subject_id=request.id,
        subject_title=title,
        before=before or {},
        after={**(after.model_dump() if after else {}), "staffNote": request.staff_note},
    )
    publish_live_update(session, clock, LiveUpdateType.CATALOGUE_REQUEST_QUEUE, request.id)
    session.flush()
