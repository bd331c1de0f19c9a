import pytest
from openpyxl import Workbook

from sniffwell.catalogue_import.errors import ImportFileError
from sniffwell.catalogue_import.tables import open_table

LEGACY_ENCODED_NAMES = [
    ("cp1250", "Łosoś"),
    ("cp1250", "Kuřecí"),
    ("cp1251", "Курица"),
    ("mac_roman", "Pâté"),
    ("mac_roman", "Miller’s"),
    ("cp932", "まぐろ味"),
    ("cp949", "닭가슴살"),
    ("gbk", "鸡肉狗粮"),
]


@pytest.fixture
def file_path(tmp_path):
    return tmp_path / "products"


def read_cells(file_path, encoding=None):
    return [row.cells for row in open_table(file_path, encoding).read_rows()]


def build_workbook(*worksheets):
    workbook = Workbook()
    for rows in worksheets:
        worksheet = workbook.create_sheet()
        for row in rows:
            worksheet.append(row)
    return workbook


@pytest.mark.parametrize("delimiter", ",;\t|")
def test_delimiter_is_detected_from_the_header(file_path, delimiter):
    file_path.write_text(f'name{delimiter}brand\n"Duck, rice; peas"{delimiter}Tumble')

    assert read_cells(file_path) == [["Duck, rice; peas", "Tumble"]]


@pytest.mark.parametrize(
    ("encoding", "cells"),
    [
        ("utf-8", ["Duck Pâté", "Miller’s"]),
        ("utf-8-sig", ["Duck Pâté", "Miller’s"]),
        ("utf-16", ["Duck Pâté", "Miller’s"]),
        ("cp1252", ["Duck Pâté", "Miller’s"]),
        ("cp1252", ["Bœuf à la crème – £2", "Hühner®"]),
    ],
)
def test_encoding_is_detected(file_path, encoding, cells):
    file_path.write_text(f'"name",brand\n{",".join(cells)}\n', encoding=encoding)

    assert read_cells(file_path) == [cells]


def test_short_utf_8_file_is_read_as_utf_8(file_path):
    file_path.write_text(
        "code;product_name;brands;Life Stage;ingredients;Crude Protein;Moisture;kcal/kg\n"
        "96385074;Duck Pâté;Tumble;Kitten;Duck (26,5%), rice;8,5% min;78% max;1.100",
        encoding="utf-8",
    )

    assert read_cells(file_path)[0][1] == "Duck Pâté"


@pytest.mark.parametrize(("encoding", "name"), LEGACY_ENCODED_NAMES)
def test_other_legacy_encoding_is_refused(file_path, encoding, name):
    file_path.write_text("name,brand\n" + "Duck,Tumble\n" * 500 + f"{name},A", encoding=encoding)

    with pytest.raises(ImportFileError, match=r"cannot detect the encoding.*pass --encoding"):
        open_table(file_path)


@pytest.mark.parametrize(("encoding", "name"), LEGACY_ENCODED_NAMES)
def test_explicit_encoding_replaces_detection(file_path, encoding, name):
    file_path.write_text(f"name,brand\n{name},Tumble", encoding=encoding)

    assert read_cells(file_path, encoding) == [[name, "Tumble"]]


def test_utf_8_file_with_one_cp1252_row_is_refused(file_path):
    file_path.write_bytes("name,brand\nPâté,A\n".encode() + "Crème,B".encode("cp1252"))

    with pytest.raises(ImportFileError, match="cannot detect the encoding"):
        open_table(file_path)


def test_repeated_header_is_skipped(file_path):
    file_path.write_text("name,brand,fat\nProduct,Brand,8\nname,brand,fat\nB,Tumble,9")

    assert read_cells(file_path) == [["Product", "Brand", "8"], ["B", "Tumble", "9"]]


def test_row_numbers_count_title_and_empty_rows(file_path):
    file_path.write_text('Spring range\n\nNAME,Brand\n"Two\nlines",A\n,\nDuck,B\n')

    assert [row.number for row in open_table(file_path).read_rows()] == [4, 6]


@pytest.mark.parametrize(
    ("value", "number_format", "expected_text"),
    [
        (0.245, "0.0%", "24.500%"),
        (24.5, '0.0"%"', "24.5"),
        (4006381333931, "General", "4006381333931"),
        (36000291452, "000000000000", "036000291452"),
    ],
)
def test_worksheet_number_is_read_as_displayed(file_path, value, number_format, expected_text):
    workbook = build_workbook([["name", "brand"], [value]])
    workbook.worksheets[-1]["A2"].number_format = number_format
    workbook.save(file_path)

    assert read_cells(file_path) == [[expected_text]]


def test_workbook_with_two_product_tables_is_refused(file_path):
    build_workbook([["name", "brand"]], [["title", "barcode"]]).save(file_path)

    with pytest.raises(ImportFileError, match="worksheet 'Sheet1' and worksheet 'Sheet2'"):
        open_table(file_path)


@pytest.mark.parametrize(
    ("text", "expected_message"),
    [
        ("", "no header in the first 50 rows"),
        ("Duck,Tumble", "no header in the first 50 rows"),
        ("name,title,brand", "columns 'name' and 'title' both map to name"),
        ("name,brand,protein,fat\nA,B,28,8\nName,Brand,Fat,Protein\nC,B,8,28", "row 3 is a header"),
    ],
)
def test_unusable_header_is_refused(file_path, text, expected_message):
    file_path.write_text(text)

    with pytest.raises(ImportFileError, match=expected_message):
        open_table(file_path)


def test_more_than_200_000_rows_are_refused(file_path):
    file_path.write_text("name,brand\n" + "a,b\n" * 200_001)

    with pytest.raises(ImportFileError, match="row_count exceeds the limit of 200,000"):
        open_table(file_path)


def test_more_than_100_megabytes_are_refused(file_path):
    with file_path.open("wb") as file:
        file.truncate(100 * 1024 * 1024 + 1)

    with pytest.raises(ImportFileError, match="file_bytes exceeds the limit"):
        open_table(file_path)
