import pytest

from tests.ingredients.support import get_allergens, get_chicken_result, get_flagged_allergens


@pytest.mark.parametrize(
    "label",
    [
        "Duck (no corn or wheat), salt",
        "Duck, salt, no corn or wheat",
        "Duck, salt. Contains no chicken by-product meal, corn, wheat, or soy.",
        "Duck, salt.\n\nNo corn, wheat or soy!",
        "Duck, salt. This food does not contain beef, dairy or artificial colors.",
        "Duck, salt\nNo corn, wheat or soy",
        "Duck, salt, free from beef and dairy",
        "Duck, salt. Free from: beef, dairy, wheat gluten & soy.",
        "Duck, salt. Made without corn and wheat.",
        "Duck, salt. Chicken and wheat free.",
        "Duck (chicken- and wheat-free), salt",
    ],
)
def test_absence_claim_negates_each_of_its_terms(label):
    assert get_flagged_allergens(label) == {"duck"}


@pytest.mark.parametrize(
    "label",
    [
        "Lamb, no added sugar, chicken or turkey fat",
        "Lamb without bone and chicken, rice",
        "Oats, no salt chicken or beef broth, peas",
        "No additives\nChicken or turkey, rice, salt",
        "Meat (no pork, chicken and turkey), rice",
    ],
)
def test_negation_inside_the_list_covers_only_the_next_term(label):
    assert get_chicken_result(label).status == "contains"


@pytest.mark.parametrize("claim", ["chicken-free", "no chicken", "free from chicken"])
def test_negated_term_is_not_listed(claim):
    assert get_chicken_result(f"Duck ({claim}), rice").status == "notListed"


@pytest.mark.parametrize(
    "label",
    [
        "chicken free range",
        "chicken free to roam",
        "cage-free chicken",
        "chicken free from hormones",
    ],
)
def test_other_use_of_free_does_not_negate(label):
    assert get_chicken_result(label).status == "contains"


@pytest.mark.parametrize(
    "label",
    [
        "Chicken, wheat free oats",
        "Rice, chicken and wheat-free pasta",
        "Chicken, grain and gluten free",
        "Rice, salt. Made with chicken and wheat free.",
        "Rice, salt. Chicken-based and wheat-free.",
    ],
)
def test_free_negates_only_the_previous_term(label):
    assert get_chicken_result(label).status == "contains"


@pytest.mark.parametrize(
    "label",
    [
        "Chicken and wheat free",
        "Sweet potato, chicken and wheat free",
        "Apples, no added sugar and chicken",
        "Apples, salt, chunks (chicken and grain free)",
        "Apples, kelp, chunks (no salt and chicken)",
        "Rabbit, salt. Chicken, sugar and wheat free.",
    ],
)
def test_remark_that_can_name_an_ingredient_reports_may_contain(label):
    assert get_allergens(label, "mayContain") == {"chicken"}
    assert get_allergens(label, "contains") == set()
