import pytest

from tests.support.pets import create_pet
from tests.support.products import create_product
from tests.support.responses import get_body, get_error
from tests.support.reviews import create_review_by_new_member


@pytest.fixture
def own_beagle(member):
    return create_pet(member, breed="Beagle", avoidedAllergens=["chicken"])


def create_rated_product(client, name, ratings, pet_overrides=None, **overrides):
    """Create a product with one review per rating, by adult Beagles unless overridden."""
    product = create_product(client, name=name, **overrides)
    for rating in ratings:
        create_review_by_new_member(
            client, product, pet_overrides or {"breed": "Beagle"}, rating=rating
        )


def get_recommendations(viewer, **parameters):
    return get_body(viewer.get("/recommendations", params=parameters))


def get_ranking(viewer, **parameters):
    """Return the segment that was ranked and the product names."""
    recommendations = get_recommendations(viewer, **parameters)
    return recommendations["segment"], [item["name"] for item in recommendations["items"]]


def test_score_is_average_times_natural_logarithm_of_count_plus_one(client, member, own_beagle):
    create_rated_product(client, "Stew", [5, 4])

    [item] = get_recommendations(member, petId=own_beagle["id"])["items"]

    assert item["segmentRating"] == {
        "avgRating": 4.5,
        "reviewCount": 2,
        "score": pytest.approx(4.9438, abs=0.0001),
    }


def test_products_are_ranked_by_score(client, member, own_beagle):
    create_rated_product(client, "Three fours", [4, 4, 4])
    create_rated_product(client, "Two threes", [3, 3])
    create_rated_product(client, "Two fives", [5, 5])

    ranking = get_ranking(member, petId=own_beagle["id"], segment="breed")

    assert ranking == ("breed", ["Three fours", "Two fives", "Two threes"])


@pytest.mark.parametrize(
    ("ratings", "overrides"),
    [
        pytest.param([5], {}, id="one review"),
        pytest.param([3, 3, 2], {}, id="average under 3"),
        pytest.param([5, 5], {"rawMaterials": ["Chicken", "Rice"]}, id="avoided allergen"),
        pytest.param([5, 5], {"pet_overrides": {"breed": "Maltese"}}, id="other breed"),
    ],
)
def test_unqualified_product_is_left_out(client, member, own_beagle, ratings, overrides):
    create_rated_product(client, "Qualified", [4, 4])
    create_rated_product(client, "Unqualified", ratings, **overrides)

    assert get_ranking(member, petId=own_beagle["id"], segment="breed") == ("breed", ["Qualified"])


def test_category_filter_limits_ranking(client, member, own_beagle):
    create_rated_product(client, "Stew", [5, 5])
    create_rated_product(client, "Biscuit", [4, 4], category="snack")

    assert get_ranking(member, petId=own_beagle["id"], category="snack") == ("breed", ["Biscuit"])


def test_age_group_counts_only_same_age_group_and_species(client, member, own_beagle):
    create_rated_product(client, "By adult dogs", [4, 4], {"breed": "Maltese"})
    create_rated_product(client, "By senior dogs", [5, 5], {"birthDate": "2015-01-01"})
    create_rated_product(client, "By adult cats", [5, 5], {"species": "cat"}, species="both")

    ranking = get_ranking(member, petId=own_beagle["id"], segment="ageGroup")

    assert ranking == ("ageGroup", ["By adult dogs"])


def test_default_segment_is_age_group_when_breed_has_no_ranking(client, member, own_beagle):
    create_rated_product(client, "Stew", [4, 4], {"breed": "Maltese"})

    assert get_ranking(member, petId=own_beagle["id"]) == ("ageGroup", ["Stew"])


def test_empty_segment_falls_back_to_top_products_without_allergens(client, member, own_beagle):
    create_rated_product(client, "Rated", [5])
    create_rated_product(client, "Unrated", [])
    create_rated_product(client, "With chicken", [5], rawMaterials=["Chicken"])

    assert get_ranking(member, petId=own_beagle["id"], segment="breed") == (
        None,
        ["Rated", "Unrated"],
    )


def test_guest_sees_top_products_of_species(client):
    create_rated_product(client, "For dogs", [5])
    create_rated_product(client, "For cats", [], species="cat")

    assert get_ranking(client, species="cat") == (None, ["For cats"])


def test_request_needs_pet_or_species(client):
    assert get_error(client.get("/recommendations")) == (422, "VALIDATION_FAILED")


def test_guest_cannot_use_pet(client, own_beagle):
    response = client.get("/recommendations", params={"petId": own_beagle["id"]})

    assert get_error(response) == (401, "UNAUTHENTICATED")


def test_pet_of_other_member_is_not_found(other_member, own_beagle):
    response = other_member.get("/recommendations", params={"petId": own_beagle["id"]})

    assert get_error(response) == (404, "NOT_FOUND")
