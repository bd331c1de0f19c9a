"""Stores the sample products and their pictures."""

from collections import Counter
from collections.abc import Sequence
from concurrent.futures import ProcessPoolExecutor
from datetime import timedelta

from dev.sample_data.context import SampleContext
from dev.sample_data.products.data_files import FEATURED_PRODUCTS
from dev.sample_data.products.definitions import PackDesign, SampleProduct
from dev.sample_data.products.generator import generate_products
from dev.sample_data.products.pictures.back_picture import render_back_picture
from dev.sample_data.products.pictures.front_picture import render_front_picture
from sniffwell.media.images import EncodedImage, encode_image
from sniffwell.media.service import replace_attachments
from sniffwell.products.enums import ProductSource
from sniffwell.products.fields import AnalysisFields, ProductFields
from sniffwell.products.service import create_products

CATALOGUE_AGE = timedelta(days=30)
# Each worker process fills its own shape caches, so further workers add little speed.
PICTURE_WORKER_COUNT = 2


def load_products(context: SampleContext) -> None:
    products = generate_products(context.product_count)
    batch = [
        build_fields(product, image_urls)
        for product, image_urls in zip(products, _upload_pictures(context, products), strict=True)
    ]
    clock = context.create_past_clock(CATALOGUE_AGE)
    context.products = create_products(context.session, clock, batch, ProductSource.IMPORT)
    _attach_pictures(context, batch)


def _encode_front_picture(design: PackDesign) -> EncodedImage:
    return encode_image(render_front_picture(design))


def _encode_back_picture(product: SampleProduct) -> EncodedImage:
    return encode_image(render_back_picture(product))


def _upload_pictures(context: SampleContext, products: Sequence[SampleProduct]) -> list[list[str]]:
    """Return the image URLs of each product. Each distinct design is rendered once."""
    designs = list(dict.fromkeys(product.family.design for product in products))
    with ProcessPoolExecutor(PICTURE_WORKER_COUNT) as executor:
        front_images = executor.map(_encode_front_picture, designs)
        back_images = executor.map(_encode_back_picture, products[: len(FEATURED_PRODUCTS)])
        urls_by_design = {
            design: context.upload_encoded_image(image, owner_id=None)
            for design, image in zip(designs, front_images, strict=True)
        }
        image_urls = [[urls_by_design[product.family.design]] for product in products]
        for index, image in enumerate(back_images):
            image_urls[index].append(context.upload_encoded_image(image, owner_id=None))
    return image_urls


def build_fields(product: SampleProduct, image_urls: list[str]) -> ProductFields:
    return ProductFields(
        barcode=product.barcode,
        name=product.name,
        brand=product.family.brand.name,
        category=product.family.product_type.category,
        species=product.family.product_type.species,
        life_stage=product.life_stage,
        raw_materials=product.raw_materials,
        analysis=AnalysisFields.model_validate(product.analysis),
        kcal_per_kg=product.kcal_per_kg,
        image_urls=image_urls,
    )


def _attach_pictures(context: SampleContext, batch: Sequence[ProductFields]) -> None:
    """Count one reference per product, with one call for all URLs that still lack a reference."""
    pending_counts = Counter(url for fields in batch for url in fields.image_urls)
    while pending_counts:
        replace_attachments(context.session, None, [], pending_counts.keys())
        pending_counts -= Counter(pending_counts.keys())
