import pytest
from typer.testing import CliRunner

from sniffwell.cli import cli
from tests.support.products import get_product
from tests.support.responses import get_body


@pytest.fixture
def run_import(command_environment, tmp_path):
    """Return a function that imports lines as a file of dog foods."""

    def import_lines(
        *lines,
        options=("--category", "food", "--species", "dog"),
        extra_options=(),
        encoding="utf-8",
    ):
        path = tmp_path / "products.csv"
        path.write_text("\n".join(lines), encoding=encoding)
        arguments = ["import-products", str(path), *options, *extra_options]
        return CliRunner().invoke(cli, arguments, catch_exceptions=False)

    return import_lines


@pytest.fixture
def list_products(client):
    """Return a function that fetches the first page's product details, oldest first."""

    def fetch_products():
        summaries = get_body(client.get("/products", params={"sort": "newest"}))["items"]
        return [get_product(client, summary) for summary in reversed(summaries)]

    return fetch_products
