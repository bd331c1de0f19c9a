from sqlalchemy import select, update
from typer.testing import CliRunner

from sniffwell.cli import cli
from sniffwell.ingredients.allergens import Allergen
from sniffwell.products.models import Product
from sniffwell.products.service import build_allergen_exclusion
from tests.support.products import create_product, create_products, list_product_names


def test_allergen_exclusion_does_not_confuse_fish_with_shellfish(client, session):
    create_products(client, [{"name": name, "rawMaterials": [name]} for name in ("Cod", "Shrimp")])

    names = session.scalars(select(Product.name).where(build_allergen_exclusion([Allergen.FISH])))

    assert names.all() == ["Shrimp"]


def test_refresh_allergens_replaces_outdated_results(client, session, command_environment):
    create_product(client, name="Cod", rawMaterials=["Cod"])
    session.execute(update(Product).values(allergens=[], allergen_names=""))
    session.commit()
    assert list_product_names(client, excludedAllergens="fish") == ["Cod"]

    CliRunner().invoke(cli, ["refresh-allergens"])

    assert list_product_names(client, excludedAllergens="fish") == []


def test_summary_has_unknown_allergens_without_raw_materials(client):
    create_product(client, name="Cod", rawMaterials=["Cod"])
    create_product(client, name="Unlabeled", rawMaterials=[])

    summaries = client.get("/products").json()["items"]

    assert {summary["name"]: summary["hasUnknownAllergens"] for summary in summaries} == {
        "Cod": False,
        "Unlabeled": True,
    }
