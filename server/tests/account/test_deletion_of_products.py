from sqlalchemy import select

from sniffwell.products.models import SavedProduct
from tests.support.products import create_product


def test_account_deletion_removes_only_that_members_saved_products(
    client, member, other_member, session
):
    product = create_product(client)
    member.put(f"/saved-products/{product['id']}")
    other_member.put(f"/saved-products/{product['id']}")

    member.delete("/me")

    assert session.scalars(select(SavedProduct.user_id)).all() == [int(other_member.id)]
