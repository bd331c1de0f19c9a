import pytest

from sniffwell.media.jobs import delete_expired_uploads
from tests.support.media import build_image_bytes, crash_after_file_write


def test_row_becomes_a_product(run_import, list_products):
    run_import(
        "code;product_name;brands;Life Stage;ingredients;Crude Protein;Moisture;kcal/kg",
        "96385074;Duck Pâté;Tumble;Kitten;Duck (26,5%), rice;8,5% min;78% max;1.100",
    )

    [product] = list_products()
    assert product["barcode"] == "00000096385074"
    assert (product["brand"], product["name"]) == ("Tumble", "Duck Pâté")
    assert (product["lifeStage"], product["kcalPerKg"]) == ("growth", 1100)
    assert product["rawMaterials"] == ["Duck (26,5%)", "rice"]
    assert (product["analysis"]["protein"], product["analysis"]["moisture"]) == (8.5, 78)


def test_species_option_applies_only_to_rows_without_one(run_import, list_products):
    run_import("name,brand,species", "A,Tumble,cat", "B,Tumble,")

    assert [product["species"] for product in list_products()] == ["cat", "dog"]


def test_missing_category_names_the_option(run_import):
    result = run_import("name,brand", "A,Tumble", options=())

    assert result.exit_code == 1
    assert "the file has no category column; add one or pass --category" in result.output


def test_assumed_encoding_is_reported(run_import):
    result = run_import("name,brand", "Duck Pâté,Tumble", encoding="cp1252")

    assert "Warning: the file is not Unicode, so cp1252 (Western) is assumed" in result.output


def test_html_entities_are_decoded(run_import, list_products):
    run_import("name,brand,ingredients", "Duck &amp; Rice,Tumble,Duck &amp; rice")

    [product] = list_products()
    assert (product["name"], product["rawMaterials"]) == ("Duck & Rice", ["Duck & rice"])


def test_excel_line_break_escapes_are_decoded(run_import, list_products):
    run_import("name,brand,ingredients", 'A,Tumble,"Duck,_x000D_ sweet_x000D_ potato"')

    assert list_products()[0]["rawMaterials"] == ["Duck", "sweet potato"]


def test_name_that_spans_lines_is_reported(run_import):
    result = run_import("name,brand", '"Stick,Tumble', 'Bone 6",Tumble')

    assert "Row 2, column 'name': warning: joined several lines" in result.output


def test_ignored_columns_are_named(run_import):
    assert "Ignored columns: 'Price'" in run_import("name,brand,Price", "A,Tumble,9").output


@pytest.mark.parametrize(
    ("line", "expected_notice"),
    [
        ("A,B,0.3.0% min,,", "Row 2, column 'Protein': rejected: '0.3.0% min' is not a percentage"),
        ("A,B,0.24,0.14,0.1", "Row 2, column 'Protein + Fat + Moisture': rejected: values 0.24,"),
        ("A,B,40,20,78", "add up to 138.0, which exceeds 110"),
        ("A,B,,,100", "Row 2, column 'Moisture': rejected: moisture must be below 100"),
        ("A,,,,", "Row 2, column 'Brand': rejected: brand is required without a valid barcode"),
        (",B,,,", "Row 2, column 'Name': rejected: name is required"),
        ("#REF!,B,,,", "Row 2, column 'Name': rejected: '#REF!' is a spreadsheet error"),
        ("A,B,8,5,4,", "Row 2: rejected: 6 cells for 5 columns"),
        ('"A"x,B,,,', "Row 2: rejected: invalid quoting in lines 2 to 2"),
    ],
)
def test_invalid_row_is_rejected_alone(run_import, list_products, line, expected_notice):
    result = run_import("Name,Brand,Protein,Fat,Moisture", line, "Valid,B,24,14,10")

    assert expected_notice in result.output
    assert [product["name"] for product in list_products()] == ["Valid"]


def test_file_without_a_valid_row_fails(run_import):
    assert run_import("name,brand", "A,").exit_code == 1


def test_brand_may_be_blank_with_a_barcode(run_import, list_products):
    run_import("barcode,name,brand", "96385074,A,")

    assert list_products()[0]["brand"] == ""


def test_barcode_exported_as_a_float_is_kept(run_import, list_products):
    run_import("EAN,name,brand", "96385074.0,A,Tumble")

    assert list_products()[0]["barcode"] == "00000096385074"


def test_invalid_barcode_is_dropped_with_a_warning(run_import, list_products):
    result = run_import("EAN,name,brand", "4.00638E+12,A,Tumble")

    assert "Row 2, column 'EAN': warning: dropped '4.00638E+12'" in result.output
    assert list_products()[0]["barcode"] is None


def test_trace_mineral_is_dropped_with_a_warning(run_import, list_products):
    result = run_import("name,brand,calcium", "A,Tumble,0.0012")

    assert "warning: dropped 0.0012%, which is under 0.01%" in result.output
    assert list_products()[0]["analysis"]["calcium"] is None


def test_zero_moisture_is_undeclared_only_on_a_food(run_import, list_products):
    run_import("name,brand,category,moisture", "A,Tumble,food,0", "B,Tumble,supplement,0")

    assert [product["analysis"]["moisture"] for product in list_products()] == [None, 0]


def test_image_is_stored_once_over_two_runs(run_import, list_products, client, tmp_path):
    (tmp_path / "bag.jpg").write_bytes(build_image_bytes())
    options = ("--image-directory", str(tmp_path))

    for _ in range(2):
        run_import("name,brand,image", "A,Tumble,bag.jpg", extra_options=options)

    [image_url] = list_products()[0]["imageUrls"]
    assert client.get(image_url).status_code == 200
    assert len(list(tmp_path.glob("media/*.jpg"))) == 1


def test_image_of_interrupted_import_is_deleted(run_import, dependencies, tmp_path, monkeypatch):
    (tmp_path / "bag.jpg").write_bytes(build_image_bytes())
    options = ("--image-directory", str(tmp_path))
    crash_after_file_write(monkeypatch)
    with pytest.raises(RuntimeError):
        run_import("name,brand,image", "A,Tumble,bag.jpg", extra_options=options)
    [path] = tmp_path.glob("media/*.jpg")

    # The command reads the system clock, which can be years ahead of the test clock.
    dependencies.clock.advance_time(days=36_500)
    delete_expired_uploads(dependencies)

    assert not path.exists()


@pytest.mark.parametrize("image_name", ["missing.jpg", "text.jpg", "../outside.jpg"])
def test_unusable_image_is_dropped_with_a_warning(run_import, list_products, tmp_path, image_name):
    (tmp_path / "images").mkdir()
    (tmp_path / "images/text.jpg").write_text("not an image")
    (tmp_path / "outside.jpg").write_bytes(build_image_bytes())
    options = ("--image-directory", str(tmp_path / "images"))

    result = run_import("name,brand,image", f"A,Tumble,{image_name}", extra_options=options)

    assert f"Row 2: warning: dropped image '{image_name}'" in result.output
    assert list_products()[0]["imageUrls"] == []
