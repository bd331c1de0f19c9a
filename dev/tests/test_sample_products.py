from typing import get_args

import pytest
from PIL import ImageChops

from dev.sample_data.products.definitions import Pack, SampleProduct
from dev.sample_data.products.generator import generate_products
from dev.sample_data.products.pictures.canvas import create_canvas
from dev.sample_data.products.pictures.front_picture import render_front_picture
from sniffwell.products.barcodes import parse_barcode
from sniffwell.products.enums import ProductCategory

# The faint edge of a shadow differs from the background by at most this many gray levels.
SHADOW_TOLERANCE = 10


@pytest.fixture(scope="module")
def sample_products() -> list[SampleProduct]:
    return generate_products(4200)


def test_smaller_catalogue_is_prefix_of_larger_catalogue(
    sample_products: list[SampleProduct],
) -> None:
    assert generate_products(300) == sample_products[:300]


def test_first_ten_products_cover_every_category() -> None:
    categories = {product.family.product_type.category for product in generate_products(10)}

    assert categories == set(ProductCategory)


def test_names_are_unique_within_brand(sample_products: list[SampleProduct]) -> None:
    assert len({(product.family.brand.name, product.name) for product in sample_products}) == 4200


def test_barcodes_are_valid_and_unique(sample_products: list[SampleProduct]) -> None:
    assert len({parse_barcode(product.barcode) for product in sample_products} - {None}) == 4200


def test_default_catalogue_needs_at_most_600_front_pictures(
    sample_products: list[SampleProduct],
) -> None:
    assert len({product.family.design for product in sample_products}) <= 600


@pytest.mark.parametrize("pack", get_args(Pack))
def test_pack_fits_centered_four_by_three_crop(
    sample_products: list[SampleProduct], pack: Pack
) -> None:
    designs = (product.family.design for product in sample_products)
    design = next(design for design in designs if design.pack == pack)

    difference = ImageChops.difference(render_front_picture(design), create_canvas(design.brand))
    difference.paste("black", (0, 100, 800, 700))

    assert max(difference.tobytes()) <= SHADOW_TOLERANCE
