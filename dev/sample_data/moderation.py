"""Product requests in each status, and a suspended member."""

from dataclasses import replace
from datetime import timedelta

from dev.sample_data.context import SampleContext
from dev.sample_data.logins import ESTABLISHED_MEMBER, MODERATOR
from dev.sample_data.products.generator import generate_products
from dev.sample_data.products.pictures.back_picture import render_back_picture
from dev.sample_data.products.pictures.front_picture import render_front_picture
from sniffwell.catalogue_requests.decisions import approve_request, reject_request
from sniffwell.catalogue_requests.models import CatalogueRequest, CatalogueRequestType
from sniffwell.catalogue_requests.responses import build_request_detail
from sniffwell.catalogue_requests.schemas import CatalogueRequestApproval, CatalogueRequestFields
from sniffwell.catalogue_requests.service import create_request
from sniffwell.products.fields import LabelFields
from sniffwell.suspensions.service import suspend_member
from sniffwell.users.service import create_user


def load_moderation(context: SampleContext) -> None:
    member_id = context.members_by_login[ESTABLISHED_MEMBER].user.id
    moderator_id = context.members_by_login[MODERATOR].user.id
    _load_rejected_request(context, member_id, moderator_id)
    _load_approved_request(context, member_id, moderator_id)
    _load_pending_new_product(context, context.members[0].user.id)
    _load_pending_correction(context, context.members[1].user.id)
    _load_pending_ingredient(context, member_id)
    _load_suspended_member(context, moderator_id)


def _load_rejected_request(context: SampleContext, member_id: int, moderator_id: int) -> None:
    fields = _prefill_fields(context, CatalogueRequestType.CORRECTION, product_index=7)
    fields.member_note = "I think this works for cats too."
    request = _submit_request(context, member_id, fields, age=timedelta(days=5))
    staff_note = "The bottle says it’s for dogs only, so we’re keeping it that way."
    clock = context.create_past_clock(timedelta(hours=3))
    reject_request(context.session, clock, moderator_id, request.id, staff_note)


def _load_approved_request(context: SampleContext, member_id: int, moderator_id: int) -> None:
    fields = _prefill_fields(context, CatalogueRequestType.INGREDIENT, product_index=6)
    fields.kcal_per_kg = 3150
    request = _submit_request(context, member_id, fields, age=timedelta(days=2))
    detail = build_request_detail(request)
    approval = CatalogueRequestApproval(
        **detail.proposed_values.model_dump(),
        product_version=detail.product_version,
        staff_note="Good catch, thank you! The calories are on the page now.",
    )
    clock = context.create_past_clock(timedelta(hours=2))
    approve_request(context.session, clock, moderator_id, request.id, approval)


def _load_pending_new_product(context: SampleContext, member_id: int) -> None:
    product_index = 5
    fields = _prefill_fields(context, CatalogueRequestType.NEW_PRODUCT, product_index)
    fields.name += ", Mini"
    fields.barcode = "2900000000018"
    fields.member_note = "The new small size. We found it at our local store."
    fields.photo_urls = _upload_label_photos(context, member_id, fields, product_index)
    _submit_request(context, member_id, fields, age=timedelta(hours=21))


def _load_pending_correction(context: SampleContext, member_id: int) -> None:
    product_index = 2
    fields = _prefill_fields(context, CatalogueRequestType.CORRECTION, product_index)
    fields.raw_materials.insert(3, "Pumpkin")
    fields.analysis.protein = 25.5
    fields.member_note = "The recipe changed with the new bag."
    fields.photo_urls = _upload_label_photos(context, member_id, fields, product_index)
    _submit_request(context, member_id, fields, age=timedelta(hours=5))


def _load_pending_ingredient(context: SampleContext, member_id: int) -> None:
    product_index = 0
    fields = _prefill_fields(context, CatalogueRequestType.INGREDIENT, product_index)
    fields.analysis.phosphorus = 0.9
    fields.member_note = "It’s in small print on the back of the bag."
    fields.photo_urls = _upload_label_photos(context, member_id, fields, product_index)
    _submit_request(context, member_id, fields, age=timedelta(minutes=35))


def _load_suspended_member(context: SampleContext, moderator_id: int) -> None:
    sign_up_clock = context.create_past_clock(timedelta(days=6))
    member = create_user(context.session, sign_up_clock, "couponking@example.com", "couponking")
    clock = context.create_past_clock(timedelta(hours=1))
    reason = "Kept posting discount codes after two warnings."
    suspend_member(context.session, clock, moderator_id, member.id, reason)


def _prefill_fields(
    context: SampleContext, request_type: CatalogueRequestType, product_index: int
) -> CatalogueRequestFields:
    product = context.products[product_index]
    label = LabelFields.model_validate(product, from_attributes=True)
    if request_type is CatalogueRequestType.NEW_PRODUCT:
        return CatalogueRequestFields(**label.model_dump(), type=request_type)
    return CatalogueRequestFields(
        **label.model_dump(), type=request_type, product_id=product.id, original_fields=label
    )


def _upload_label_photos(
    context: SampleContext, member_id: int, fields: LabelFields, product_index: int
) -> list[str]:
    """Render the product's pack with the requested values printed on it."""
    product = replace(
        generate_products(product_index + 1)[product_index],
        name=fields.name,
        raw_materials=fields.raw_materials,
        analysis=fields.analysis.convert_to_decimals(),
    )
    pictures = [render_front_picture(product.family.design), render_back_picture(product)]
    return [context.upload_picture(picture, member_id) for picture in pictures]


def _submit_request(
    context: SampleContext, member_id: int, fields: CatalogueRequestFields, age: timedelta
) -> CatalogueRequest:
    return create_request(context.session, context.create_past_clock(age), member_id, fields)
