from sniffwell.catalogue_requests.models import CatalogueRequest
from sniffwell.catalogue_requests.payloads import build_label_values, build_payload
from sniffwell.catalogue_requests.schemas import (
    CatalogueRequestDetail,
    CatalogueRequestSummary,
    RequestedProduct,
)
from sniffwell.products.service import build_product_fields


def build_requested_product(request: CatalogueRequest) -> RequestedProduct:
    return RequestedProduct.model_validate(
        request.product or {**request.payload, "id": None, "imageUrls": request.photo_urls}
    )


def build_request_summary(request: CatalogueRequest) -> CatalogueRequestSummary:
    return CatalogueRequestSummary(
        id=request.id,
        type=request.type,
        status=request.status,
        user=request.user,
        product=build_requested_product(request),
        changed_field_names=sorted(request.original_payload),
        photo_urls=request.photo_urls,
        member_note=request.member_note,
        staff_note=request.staff_note,
        created_at=request.created_at,
    )


def build_request_detail(request: CatalogueRequest) -> CatalogueRequestDetail:
    product = request.product
    current_payload = build_payload(build_product_fields(product)) if product else {}
    return CatalogueRequestDetail(
        **dict(build_request_summary(request)),
        product_version=product.version if product else None,
        current_values=build_label_values(current_payload) if product else None,
        proposed_values=build_label_values(current_payload | request.payload),
        conflicting_field_names=sorted(
            name
            for name, original_value in request.original_payload.items()
            if current_payload[name] not in (original_value, request.payload[name])
        ),
    )
