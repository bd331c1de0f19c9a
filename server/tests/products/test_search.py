import pytest
from sqlalchemy import delete, update

from sniffwell.products import service
from sniffwell.products.models import CatalogueRevision, Product
from tests.support.concurrency import run_in_parallel
from tests.support.database import record_statements
from tests.support.products import (
    build_product_body,
    create_product,
    create_products,
    list_product_names,
    set_rating_counts,
)
from tests.support.responses import get_body, get_error


def test_empty_catalogue_has_no_items(client):
    assert get_body(client.get("/products")) == {"items": [], "nextPage": None, "totalCount": 0}


@pytest.mark.parametrize(
    ("query", "expected_names"),
    [
        ("millers pate", ["Duck Pâté"]),
        ("PÂTÉ  miller's", ["Duck Pâté"]),
        ("oat", ["100% Goat"]),
        ("가슴", ["닭가슴살 간식"]),
        ("%", ["100% Goat"]),
        ("_", []),
        ("duck goat", []),
    ],
)
def test_every_search_word_occurs_in_brand_or_name(client, query, expected_names):
    create_product(client, brand="Miller’s", name="Duck Pâté")
    create_products(client, [{"name": "100% Goat"}, {"name": "닭가슴살 간식"}])

    assert list_product_names(client, query=query) == expected_names


@pytest.mark.parametrize("query", ["036000291452", "0 036000 291452", "00036000291452"])
def test_search_finds_any_spelling_of_a_barcode(client, query):
    create_products(client, [{"name": "Match", "barcode": "036000291452"}, {"name": "Other"}])

    assert list_product_names(client, query=query) == ["Match"]


def test_category_filter_leaves_out_other_categories(client):
    create_products(client, [{"name": name, "category": name} for name in ("food", "toy")])

    assert list_product_names(client, category="toy") == ["toy"]


def test_species_filter_includes_both(client):
    create_products(client, [{"name": name, "species": name} for name in ("dog", "cat", "both")])

    assert list_product_names(client, species="cat") == ["both", "cat"]


def test_life_stage_filter_includes_all(client):
    stages = ("growth", "adult", "all", None)
    create_products(client, [{"name": str(stage), "lifeStage": stage} for stage in stages])

    assert list_product_names(client, lifeStage="growth") == ["all", "growth"]


def test_excluded_allergens_leave_out_contains_and_may_contain(client):
    names = ("Chicken", "Poultry fat", "Wheat", "Lamb")
    create_products(client, [{"name": name, "rawMaterials": [name]} for name in names])

    assert list_product_names(client, excludedAllergens=["chicken", "wheat"]) == ["Lamb"]


@pytest.mark.parametrize(
    ("sort", "expected_names"),
    [
        ("mostReviewed", ["Many poor", "Many good", "One perfect", "Unreviewed"]),
        ("topRated", ["Many good", "One perfect", "Many poor", "Unreviewed"]),
        ("newest", ["Unreviewed", "Many poor", "One perfect", "Many good"]),
    ],
)
def test_sort_orders_products(client, sort, expected_names):
    set_rating_counts(client, create_product(client, name="Many good"), {5: 10, 4: 10})
    set_rating_counts(client, create_product(client, name="One perfect"), {5: 1})
    set_rating_counts(client, create_product(client, name="Many poor"), {1: 30})
    create_product(client, name="Unreviewed")

    assert list_product_names(client, sort=sort) == expected_names


def test_pages_have_20_items_and_only_the_first_has_the_total(client):
    create_products(client, [{}] * 40)

    pages = [get_body(client.get("/products", params={"page": page})) for page in (1, 2, 3)]

    assert [(len(page["items"]), page["nextPage"], page["totalCount"]) for page in pages] == [
        (20, 2, 40),
        (20, None, None),
        (0, None, None),
    ]


@pytest.mark.parametrize(
    "parameters", [{"page": 0}, {"page": 10**30}, {"query": "a" * 101}, {"species": "ferret"}]
)
def test_invalid_parameter_is_rejected(client, parameters):
    assert get_error(client.get("/products", params=parameters)) == (422, "VALIDATION_FAILED")


def test_summary_names_the_raw_material_of_each_possible_allergen(client):
    create_product(client, rawMaterials=["Sweet potato", "Salmon meal"])

    [summary] = get_body(client.get("/products"))["items"]

    assert summary["allergens"] == [
        {
            "allergen": "fish",
            "status": "contains",
            "rawMaterial": "Salmon meal",
            "rawMaterialIndex": 1,
        }
    ]


def test_search_reflects_an_edit_at_once(client, moderator):
    product = create_product(client, name="Duck Stew")
    assert list_product_names(client, query="duck", species="dog") == ["Duck Stew"]

    body = build_product_body(name="Lamb Stew", species="cat", version=1)
    get_body(moderator.put(f"/moderator/products/{product['id']}", json=body))

    assert list_product_names(client, query="duck") == []
    assert list_product_names(client, species="dog") == []
    assert list_product_names(client, query="lamb", species="cat") == ["Lamb Stew"]


def test_search_reflects_a_transaction_that_commits_after_a_later_one(client, session):
    slow_product, fast_product = create_products(client, [{"name": "Slow"}, {"name": "Fast"}])
    locked_product = service.lock_product(session, int(slow_product["id"]))
    service.store_review_summary(session, locked_product, {5: 2}, keywords=[])
    session.flush()
    set_rating_counts(client, fast_product, {5: 1})
    assert list_product_names(client) == ["Fast", "Slow"]

    session.commit()

    assert list_product_names(client) == ["Slow", "Fast"]


def test_each_parallel_writer_finds_its_own_change(client):
    products = create_products(client, [{"name": f"Item{index:02}"} for index in range(8)])

    def rate_and_search(product):
        set_rating_counts(client, product, {4: 3})
        page = get_body(client.get("/products", params={"query": product["name"]}))
        return page["items"][0]["reviewCount"]

    assert run_in_parallel(rate_and_search, products) == [3] * 8


def test_search_follows_a_database_restored_to_an_earlier_revision(client, session):
    create_product(client, name="Earlier")
    create_product(client, name="Later")
    assert list_product_names(client) == ["Later", "Earlier"]

    session.execute(delete(Product).filter_by(name="Later"))
    session.execute(update(CatalogueRevision).values(number=1))
    session.commit()

    assert list_product_names(client) == ["Earlier"]


@pytest.mark.parametrize("product_count", [1, 20])
def test_statement_count_does_not_depend_on_page_size(client, database, product_count):
    create_products(client, [{}] * product_count)

    with record_statements(database) as statements:
        list_product_names(client)

    assert len(statements) == 3
