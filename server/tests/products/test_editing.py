import pytest
from sqlalchemy import select

from sniffwell.audit_log.models import AuditEntry
from sniffwell.media.jobs import delete_expired_uploads
from tests.support.concurrency import count_status_codes, run_in_parallel
from tests.support.media import upload_image
from tests.support.members import create_moderator
from tests.support.products import build_product_body, create_product, get_product
from tests.support.responses import get_body, get_error


def post_product(caller, **overrides):
    return caller.post("/moderator/products", json=build_product_body(**overrides))


def put_product(caller, product, **overrides):
    body = build_product_body(version=product["version"], **overrides)
    return caller.put(f"/moderator/products/{product['id']}", json=body)


def test_created_product_stores_its_barcode_as_gtin_14(moderator):
    product = get_body(post_product(moderator, barcode="9638 5074"))

    assert get_product(moderator, product)["barcode"] == "00000096385074"


def test_member_cannot_create_a_product(member):
    assert get_error(post_product(member)) == (403, "FORBIDDEN")


def test_barcode_of_another_product_is_refused(client, moderator):
    create_product(client, barcode="036000291452")

    assert get_error(post_product(moderator, barcode="0036000291452")) == (409, "BARCODE_TAKEN")


@pytest.mark.parametrize(
    ("overrides", "expected_field"),
    [
        ({"name": " "}, "name"),
        ({"brand": ""}, "brand"),
        ({"barcode": "036000291453"}, "barcode"),
        ({"rawMaterials": ["a" * 10_001]}, "rawMaterials"),
        ({"analysis": {"moisture": 100}}, "analysis.moisture"),
        ({"analysis": {"moisture": 99.99999}}, "analysis.moisture"),
        ({"analysis": {"protein": -1}}, "analysis.protein"),
        ({"analysis": {"protein": 30.1, "moisture": 80}}, "analysis"),
        ({"analysis": {"protein": 0.24, "fat": 0.14, "moisture": 0.1}}, "analysis"),
        ({"kcalPerKg": 3.5}, "kcalPerKg"),
    ],
)
def test_invalid_field_is_named(moderator, overrides, expected_field):
    response = post_product(moderator, **overrides)

    assert [error["field"] for error in response.json()["fieldErrors"]] == [expected_field]


def test_analysis_may_add_up_to_110(moderator):
    assert post_product(moderator, analysis={"protein": 30, "moisture": 80}).status_code == 201


def test_edit_of_an_older_version_is_a_conflict(client, moderator):
    product = create_product(client)
    get_body(put_product(moderator, product, name="First"))

    assert get_error(put_product(moderator, product, name="Second")) == (409, "EDIT_CONFLICT")
    assert get_product(client, product)["name"] == "First"


def test_parallel_edits_have_one_result(client):
    product = create_product(client)
    moderators = [create_moderator(client) for _ in range(3)]

    responses = run_in_parallel(lambda moderator: put_product(moderator, product), moderators)

    assert count_status_codes(responses) == {200: 1, 409: 2}


def test_edit_is_recorded_in_the_audit_log(client, moderator, session):
    get_body(put_product(moderator, create_product(client, name="Before"), name="After"))

    entry = session.scalars(select(AuditEntry)).one()

    assert entry.action == "productUpdated"
    assert (entry.before["name"], entry.after["name"]) == ("Before", "After")


def test_only_the_replaced_photo_expires(client, moderator, clock, dependencies):
    previous_url, next_url = upload_image(moderator), upload_image(moderator)
    product = get_body(post_product(moderator, imageUrls=[previous_url]))
    get_body(put_product(moderator, product, imageUrls=[next_url]))

    clock.advance_time(days=8)
    delete_expired_uploads(dependencies)

    assert [client.get(url).status_code for url in (previous_url, next_url)] == [404, 200]


def test_photo_of_another_member_is_refused(moderator, member):
    response = post_product(moderator, imageUrls=[upload_image(member)])

    assert get_error(response) == (422, "UPLOAD_NOT_FOUND")
