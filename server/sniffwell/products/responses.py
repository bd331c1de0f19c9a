from sniffwell.ingredients.allergen_check import check_allergens
from sniffwell.ingredients.glossary import find_glossary_entry
from sniffwell.products.models import Product
from sniffwell.products.nutrition_details import (
    build_aafco_profiles,
    build_nutrient_values,
    build_nutrition,
)
from sniffwell.products.schemas import ProductDetail, ProductSummary, RatingCount


def build_product_summary(product: Product) -> ProductSummary:
    return ProductSummary.model_validate(product)


def build_product_detail(product: Product) -> ProductDetail:
    rating_counts = [
        RatingCount(rating=rating, count=count)
        for rating, count in enumerate(product.rating_counts, start=1)
    ]
    return ProductDetail(
        **build_product_summary(product).model_dump(exclude={"allergens"}),
        allergens=check_allergens(product.raw_materials),
        barcode=product.barcode,
        raw_materials=product.raw_materials,
        glossary_entries=[find_glossary_entry(name) for name in product.raw_materials],
        analysis=build_nutrient_values(product.analysis.get),
        kcal_per_kg=product.kcal_per_kg,
        nutrition=build_nutrition(product),
        aafco_profiles=build_aafco_profiles(product),
        rating_distribution=rating_counts[::-1],
        keywords=product.keywords,
        source=product.source,
        version=product.version,
        updated_at=product.updated_at,
    )
