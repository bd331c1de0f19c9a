from sniffwell.products import service
from sniffwell.products.enums import ProductSource
from sniffwell.products.fields import ProductFields
from sniffwell.products.responses import build_product_detail
from tests.support.responses import get_body


def build_product_body(**overrides):
    """Describe a dry adult dog food. overrides use the API's field names."""
    return {
        "name": "Salmon & Sweet Potato Adult",
        "brand": "Northpaw",
        "category": "food",
        "species": "dog",
        "lifeStage": "adult",
        "rawMaterials": ["Salmon", "Sweet potato", "Peas"],
        "analysis": {"protein": 24, "fat": 14, "fiber": 4, "ash": 7, "moisture": 10},
        **overrides,
    }


def create_product(client, **overrides):
    """Store an imported product and return it as GET /products/{id} would."""
    return create_products(client, [overrides])[0]


def create_products(client, overrides_list):
    dependencies = client.app.state.dependencies
    batch = [ProductFields(**build_product_body(**overrides)) for overrides in overrides_list]
    with dependencies.database.create_session.begin() as session:
        products = service.create_products(session, dependencies.clock, batch, ProductSource.IMPORT)
        return [build_product_detail(product).model_dump(mode="json") for product in products]


def get_product(client, product):
    return get_body(client.get(f"/products/{product['id']}"))


def list_product_names(client, **parameters):
    return [item["name"] for item in get_body(client.get("/products", params=parameters))["items"]]


def set_rating_counts(client, product, counts_by_rating):
    with client.app.state.dependencies.database.create_session.begin() as session:
        locked_product = service.lock_product(session, int(product["id"]))
        service.store_review_summary(session, locked_product, counts_by_rating, keywords=[])
