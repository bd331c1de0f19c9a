import pytest

from tests.support.products import build_product_body, set_rating_counts
from tests.support.responses import get_body

HEADER = "barcode,name,brand,protein"


def test_second_run_of_several_batches_changes_nothing(run_import):
    lines = [HEADER, *(f",Food {number},Tumble,24" for number in range(260))]
    run_import(*lines)

    assert "Rows: 0 created, 0 updated, 260 unchanged" in run_import(*lines).output


def test_update_by_barcode_keeps_the_id_and_rating(run_import, list_products, client):
    run_import(HEADER, "036000291452,Duck,Tumble,24")
    [original] = list_products()
    set_rating_counts(client, original, {5: 3})

    run_import(HEADER, "0036000291452,Duck Stew,Tumble,24")

    [product] = list_products()
    assert (product["id"], product["name"], product["reviewCount"]) == (
        original["id"],
        "Duck Stew",
        3,
    )


@pytest.mark.parametrize(
    ("stored_barcode", "row_barcode"), [("", ""), ("", "96385074"), ("96385074", "")]
)
def test_update_by_folded_brand_and_name(run_import, list_products, stored_barcode, row_barcode):
    run_import(HEADER, f"{stored_barcode},Duck Pâté,Miller’s,24")

    run_import(HEADER, f"{row_barcode},DUCK  PATE,Millers,26")

    assert [product["analysis"]["protein"] for product in list_products()] == [26]


def test_same_name_with_another_barcode_is_another_product(run_import):
    run_import(HEADER, "96385074,Duck,Tumble,24")

    assert "Rows: 1 created, 0 updated" in run_import(HEADER, "036000291452,Duck,Tumble,24").output


def test_name_of_several_products_is_rejected(run_import):
    run_import(HEADER, "96385074,Duck,Tumble,24", "036000291452,Duck,Tumble,24")

    assert "2 products have this brand and name" in run_import(HEADER, ",Duck,Tumble,26").output


def test_repeated_product_in_one_file_names_the_first_row(run_import):
    result = run_import(HEADER, ",Duck,Tumble,24", ",duck,Tumble,26")

    assert "Row 3: rejected: same product as row 2" in result.output


def test_blank_cell_and_missing_column_keep_stored_values(run_import, list_products):
    run_import("name,brand,ingredients,protein,fat", "Duck,Tumble,Duck,24,14")

    run_import("name,brand,protein,fat", "Duck,Tumble,,15")

    [product] = list_products()
    assert product["rawMaterials"] == ["Duck"]
    assert (product["analysis"]["protein"], product["analysis"]["fat"]) == (24, 15)


def test_update_is_validated_together_with_stored_values(run_import):
    run_import("name,brand,moisture", "Duck,Tumble,80")

    assert "add up to 120.0" in run_import(HEADER, ",Duck,Tumble,40").output


@pytest.mark.parametrize("barcode", ["", "96385074"])
def test_product_renamed_by_staff_is_left_alone(run_import, list_products, moderator, barcode):
    run_import(HEADER, f"{barcode},Duk,Tumble,24")
    [product] = list_products()
    body = build_product_body(name="Duck", barcode="036000291452", version=1)
    get_body(moderator.put(f"/moderator/products/{product['id']}", json=body))

    result = run_import(HEADER, f"{barcode},Duk,Tumble,24")

    assert f"Row 2: skipped: staff corrected product_id={product['id']}" in result.output
    assert [product["name"] for product in list_products()] == ["Duck"]


def test_dry_run_counts_changes_without_writing(run_import, list_products):
    run_import(HEADER, ",Duck,Tumble,24")

    result = run_import(HEADER, ",Duck,Tumble,26", ",Lamb,Tumble,30", extra_options=["--dry-run"])

    assert "Rows: 1 created, 1 updated" in result.output
    assert [product["analysis"]["protein"] for product in list_products()] == [24]
