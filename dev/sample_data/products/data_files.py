"""The validated contents of the files in `data/`."""

import csv
import tomllib
from pathlib import Path

from pydantic import TypeAdapter

from dev.sample_data.products.definitions import Brand, FeaturedProduct, Flavor, ProductType

DATA_DIRECTORY = Path(__file__).parent / "data"


def _read_csv(file_name: str) -> list[dict[str, str]]:
    with (DATA_DIRECTORY / file_name).open(encoding="utf-8", newline="") as file:
        return list(csv.DictReader(file))


def _read_toml(file_name: str) -> dict[str, object]:
    return tomllib.loads((DATA_DIRECTORY / file_name).read_text(encoding="utf-8"))


BRANDS = {row["name"]: Brand.model_validate(row) for row in _read_csv("brands.csv")}
FLAVORS = {row["name"]: Flavor.model_validate(row) for row in _read_csv("flavors.csv")}
PRODUCT_TYPES = TypeAdapter(dict[str, ProductType]).validate_python(
    _read_toml("food_types.toml") | _read_toml("other_types.toml")
)
FEATURED_PRODUCTS = TypeAdapter(list[FeaturedProduct]).validate_python(
    _read_toml("featured_products.toml")["products"]
)
