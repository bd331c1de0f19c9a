from tests.support.products import create_product, create_products
from tests.support.responses import get_body, get_error


def save_product(member, product):
    assert member.put(f"/saved-products/{product['id']}").status_code == 204


def list_saved_names(member):
    return [item["name"] for item in get_body(member.get("/saved-products"))["items"]]


def test_most_recently_saved_product_is_first(client, member):
    older_product, newer_product = create_products(client, [{"name": "A"}, {"name": "B"}])
    save_product(member, newer_product)
    save_product(member, older_product)

    assert list_saved_names(member) == ["A", "B"]


def test_saving_twice_keeps_one_entry(client, member):
    product = create_product(client, name="A")
    save_product(member, product)
    save_product(member, product)

    assert list_saved_names(member) == ["A"]


def test_unsaving_affects_only_the_caller(client, member, other_member):
    product = create_product(client)
    path = f"/saved-products/{product['id']}"
    save_product(member, product)
    save_product(other_member, product)

    member.delete(path)

    assert get_body(member.get(path)) == {"saved": False}
    assert get_body(other_member.get(path)) == {"saved": True}


def test_unknown_product_cannot_be_saved(member):
    assert get_error(member.put("/saved-products/999999")) == (404, "NOT_FOUND")
