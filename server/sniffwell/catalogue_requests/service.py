"""Creation and deletion of a member's requests."""

from sqlalchemy.orm import Session

from sniffwell.catalogue_requests.models import (
    CatalogueRequest,
    CatalogueRequestStatus,
    CatalogueRequestType,
    Payload,
)
from sniffwell.catalogue_requests.payloads import build_payload, subtract_payload
from sniffwell.catalogue_requests.schemas import CatalogueRequestFields
from sniffwell.core.clock import Clock
from sniffwell.core.database import select_for_update
from sniffwell.core.error_codes import ErrorCode
from sniffwell.core.errors import ApiError, InvalidFieldError
from sniffwell.live_updates.models import LiveUpdateType
from sniffwell.live_updates.service import publish_live_update
from sniffwell.media.service import replace_attachments
from sniffwell.nutrition.analysis import Nutrient
from sniffwell.products.service import find_product_by_barcode, lock_product
from sniffwell.users.service import lock_user

INGREDIENT_FIELD_NAMES = {"rawMaterials", "kcalPerKg", *Nutrient}


def create_request(
    session: Session, clock: Clock, user_id: int, fields: CatalogueRequestFields
) -> CatalogueRequest:
    user = lock_user(session, user_id)
    product = None if fields.product_id is None else lock_product(session, fields.product_id)
    original_payload, payload = _extract_changes(fields)
    _check_changes(fields, payload)
    _check_barcode_unused(session, fields)
    replace_attachments(session, user.id, [], fields.photo_urls)
    request = CatalogueRequest(
        user=user,
        type=fields.type,
        product=product,
        payload=payload,
        original_payload=original_payload,
        photo_urls=list(dict.fromkeys(fields.photo_urls)),
        member_note=fields.member_note,
        status=CatalogueRequestStatus.PENDING,
        created_at=clock.get_now(),
    )
    session.add(request)
    session.flush()
    publish_live_update(session, clock, LiveUpdateType.CATALOGUE_REQUEST_QUEUE, request.id)
    return request


def delete_catalogue_requests(session: Session, clock: Clock, user_id: int) -> None:
    """Delete the locked member's requests. Approved values and adopted photos stay on products."""
    requests = session.scalars(select_for_update(CatalogueRequest).filter_by(user_id=user_id)).all()
    for request in requests:
        replace_attachments(session, user_id, request.photo_urls, [])
        if request.status is CatalogueRequestStatus.PENDING:
            publish_live_update(session, clock, LiveUpdateType.CATALOGUE_REQUEST_QUEUE, request.id)
        session.delete(request)


def _extract_changes(fields: CatalogueRequestFields) -> tuple[Payload, Payload]:
    """Return the original and the requested values of the fields that the member changed."""
    requested = build_payload(fields)
    if fields.original_fields is None:
        return {}, requested
    original = build_payload(fields.original_fields)
    return subtract_payload(original, requested), subtract_payload(requested, original)


def _check_changes(fields: CatalogueRequestFields, payload: Payload) -> None:
    if not (payload or fields.photo_urls or fields.member_note):
        raise InvalidFieldError(
            "memberNote", "memberNote is required without a changed field or photoUrls"
        )
    other_field_names = sorted(payload.keys() - INGREDIENT_FIELD_NAMES)
    if fields.type is CatalogueRequestType.INGREDIENT and other_field_names:
        raise InvalidFieldError("type", f"type={fields.type} cannot change {other_field_names}")


def _check_barcode_unused(session: Session, fields: CatalogueRequestFields) -> None:
    product = find_product_by_barcode(session, fields.barcode) if fields.barcode else None
    if product is not None and product.id != fields.product_id:
        raise ApiError(
            ErrorCode.BARCODE_TAKEN,
            f"barcode={fields.barcode} belongs to product_id={product.id}",
            field="barcode",
        )
