"""A deterministic catalogue of fictional products. A smaller one is a prefix of a larger one."""

from collections.abc import Iterator
from itertools import count, islice
from random import Random

from dev.sample_data.products.data_files import BRANDS, FEATURED_PRODUCTS, FLAVORS, PRODUCT_TYPES
from dev.sample_data.products.definitions import (
    FeaturedProduct,
    ProductFamily,
    ProductType,
    SampleProduct,
    Variant,
)
from dev.sample_data.products.label_values import (
    build_barcode,
    generate_analysis,
    generate_kcal_per_kg,
    generate_raw_materials,
)

RANDOM_SEED = 1
MAX_VARIANTS_PER_FAMILY = 9

NamedVariant = tuple[ProductFamily, Variant, str]


def generate_products(product_count: int) -> list[SampleProduct]:
    """Return the featured products, followed by generated ones up to `product_count`."""
    return list(islice(_iterate_products(), product_count))


def _iterate_products() -> Iterator[SampleProduct]:
    for index, featured_product in enumerate(FEATURED_PRODUCTS):
        yield _build_featured_product(featured_product, index)

    random = Random(RANDOM_SEED)
    used_names = {(product.brand, product.name) for product in FEATURED_PRODUCTS}
    for family, variant, name in _iterate_variants(random):
        if (family.brand.name, name) in used_names:
            continue
        product_type = family.product_type
        analysis = generate_analysis(product_type, variant, random)
        yield SampleProduct(
            family=family,
            name=name,
            barcode=build_barcode(product_index=len(used_names)),
            life_stage=variant.life_stage,
            raw_materials=generate_raw_materials(product_type.raw_materials, family.flavor, random),
            analysis=analysis,
            kcal_per_kg=generate_kcal_per_kg(analysis, random),
        )
        used_names.add((family.brand.name, name))


def _build_featured_product(featured_product: FeaturedProduct, index: int) -> SampleProduct:
    product_type = PRODUCT_TYPES[featured_product.product_type]
    flavor = FLAVORS[featured_product.flavor]
    templates = featured_product.raw_materials or product_type.raw_materials
    return SampleProduct(
        family=ProductFamily(product_type, BRANDS[featured_product.brand], flavor),
        name=featured_product.name,
        barcode=build_barcode(index),
        life_stage=featured_product.life_stage,
        raw_materials=generate_raw_materials(templates, flavor, Random(featured_product.name)),
        analysis=featured_product.analysis,
        kcal_per_kg=featured_product.kcal_per_kg,
    )


def _iterate_variants(random: Random) -> Iterator[NamedVariant]:
    """Yield shuffled batches that each hold a few families of every product type.

    A family shares one picture. Batching keeps the picture count low for a small catalogue, and
    shuffling keeps equal pictures apart in a list.
    """
    family_iterators = [
        (product_type, _iterate_families(product_type, random))
        for product_type in PRODUCT_TYPES.values()
    ]
    while True:
        batch = []
        for product_type, family_iterator in family_iterators:
            for family_variants in islice(family_iterator, product_type.families_per_batch):
                batch.extend(family_variants)
        random.shuffle(batch)
        yield from batch


def _iterate_families(product_type: ProductType, random: Random) -> Iterator[list[NamedVariant]]:
    """Yield each family's variants endlessly. Later passes number their names to stay unique."""
    families = [
        ProductFamily(product_type, brand, flavor)
        for brand in BRANDS.values()
        for flavor in FLAVORS.values()
        if product_type.category in brand.categories
        and brand.get_mascot_emoji(product_type.species)
        and product_type.flavor_group in flavor.groups
    ]
    variant_count = min(len(product_type.variants), MAX_VARIANTS_PER_FAMILY)
    for pass_number in count(1):
        suffix = f" No. {pass_number}" if pass_number > 1 else ""
        for family in random.sample(families, len(families)):
            yield [
                (family, variant, variant.name.format(flavor=family.flavor.name) + suffix)
                for variant in random.sample(product_type.variants, variant_count)
            ]
