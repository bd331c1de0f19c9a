from sniffwell.core.content import HiddenReason
from sniffwell.reviews import moderation
from sniffwell.reviews.models import Review
from sniffwell.users.service import lock_user
from tests.support.members import create_member
from tests.support.pets import create_pet
from tests.support.responses import get_body


def build_review_fields(**overrides):
    """Describe a 5-star review. overrides use the API's field names."""
    return {
        "rating": 5,
        "usagePeriod": "oneToSixMonths",
        "body": "Her coat is softer after three weeks.",
        **overrides,
    }


def post_review(member, product, pet=None, **overrides):
    """Send a new review. Without pet, the member first registers an adult mixed-breed dog."""
    pet_id = (pet or create_pet(member))["id"]
    fields = build_review_fields(productId=product["id"], petId=pet_id, **overrides)
    return member.post("/reviews", json=fields)


def create_review(member, product, pet=None, **overrides):
    return get_body(post_review(member, product, pet, **overrides))


def create_review_by_new_member(client, product, pet_overrides=None, **overrides):
    member = create_member(client)
    return create_review(member, product, create_pet(member, **pet_overrides or {}), **overrides)


def put_review(member, review, **overrides):
    return member.put(f"/reviews/{review['id']}", json=build_review_fields(**overrides))


def delete_review(member, review):
    response = member.delete(f"/reviews/{review['id']}")
    assert response.status_code == 204, response.text


def list_reviews(viewer, product, **parameters):
    return get_body(viewer.get(f"/products/{product['id']}/reviews", params=parameters))["items"]


def get_own_review_status(member, product):
    return get_body(member.get(f"/products/{product['id']}/own-review"))


def _moderate_review(client, review, operation, *arguments):
    dependencies = client.app.state.dependencies
    with dependencies.database.create_session.begin() as session:
        author = lock_user(session, int(review["author"]["id"]))
        stored_review = session.get(Review, int(review["id"]))
        operation(session, dependencies.clock, author, stored_review, *arguments)


def hide_review(client, review, reason=HiddenReason.PENDING_MODERATION):
    _moderate_review(client, review, moderation.hide_review, reason)


def restore_review(client, review):
    _moderate_review(client, review, moderation.restore_review)
