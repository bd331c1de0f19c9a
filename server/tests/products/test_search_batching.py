from tests.support.concurrency import run_in_parallel
from tests.support.products import create_product, list_product_names


def test_each_concurrent_search_gets_its_own_page(client):
    create_product(client, name="Quail Stew")
    create_product(client, name="Yak Chew")

    names = run_in_parallel(
        lambda query: list_product_names(client, query=query), ["quail", "yak"] * 15
    )

    assert names == [["Quail Stew"], ["Yak Chew"]] * 15
