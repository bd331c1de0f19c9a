import re
from io import BytesIO
from zipfile import ZipFile

import pytest
from openpyxl import Workbook
from typer.testing import CliRunner

from sniffwell.cli import cli


@pytest.fixture
def import_cell(command_environment, tmp_path):
    """Return a function that imports one product whose third cell is cell_xml."""

    def import_workbook(cell_xml, column_name="protein"):
        workbook, content = Workbook(), BytesIO()
        workbook.active.append(["name", "brand", column_name])
        workbook.active.append(["Duck", "Tumble", 1])
        workbook.save(content)
        path = tmp_path / "products.xlsx"
        # openpyxl cannot write a formula together with its result.
        with ZipFile(content) as source, ZipFile(path, "w") as target:
            for name in source.namelist():
                target.writestr(name, re.sub(rb'<c r="C2".*?</c>', cell_xml, source.read(name)))
        arguments = ["import-products", str(path), "--category", "food", "--species", "dog"]
        return CliRunner().invoke(cli, arguments, catch_exceptions=False).output

    return import_workbook


def test_formula_is_read_as_its_saved_result(import_cell, list_products):
    import_cell(b'<c r="C2"><f>20+8</f><v>28</v></c>')

    assert list_products()[0]["analysis"]["protein"] == 28


def test_formula_without_saved_result_is_reported(import_cell):
    output = import_cell(b'<c r="C2"><f>20+8</f><v/></c>')

    assert "Row 2, column 'protein': warning: read a formula without a saved result" in output


def test_formula_in_ignored_column_is_not_reported(import_cell):
    assert "Warnings: 0." in import_cell(b'<c r="C2"><f>20+8</f><v/></c>', column_name="price")


@pytest.mark.parametrize("cell_xml", [b'<c r="C2" t="str"><f>""</f><v/></c>', b'<c r="C2" s="0"/>'])
def test_blank_result_or_formatted_blank_cell_is_not_reported(import_cell, cell_xml):
    assert "Warnings: 0." in import_cell(cell_xml)
