import pytest

from tests.support.products import create_product, get_product, set_rating_counts
from tests.support.responses import get_body, get_error

ADULT_DOG = {"species": "dog", "birthDate": "2023-03-04", "weightKg": 10, "neutered": True}


def fetch_new_product(client, **overrides):
    return get_product(client, create_product(client, **overrides))


def get_nutrient_rows(product):
    [profile] = product["aafcoProfiles"]
    return {row["nutrient"]: row for row in profile["nutrientRows"]}


def test_unknown_product_is_not_found(client):
    assert get_error(client.get("/products/999999")) == (404, "NOT_FOUND")


def test_protein_24_at_moisture_10_meets_the_adult_dog_minimum(client):
    assert get_nutrient_rows(fetch_new_product(client))["protein"] == {
        "nutrient": "protein",
        "dryMatterPercent": 26.7,
        "minimumPercent": 18,
        "maximumPercent": None,
        "verdict": "meets",
        "exceedsMaximum": False,
    }


def test_missing_moisture_gives_no_data_in_every_row(client):
    rows = get_nutrient_rows(fetch_new_product(client, analysis={"protein": 24, "fat": 14}))

    assert [row["verdict"] for row in rows.values()] == ["noData"] * 4


def test_stored_value_exactly_at_the_minimum_meets_it(client):
    rows = get_nutrient_rows(fetch_new_product(client, analysis={"fat": 5.06, "moisture": 8}))

    assert rows["fat"]["verdict"] == "meets"


def test_table_and_profile_show_the_same_value_near_a_minimum(client):
    product = fetch_new_product(client, analysis={"protein": 16.17, "moisture": 10})

    assert get_nutrient_rows(product)["protein"]["dryMatterPercent"] == 17.97
    assert product["nutrition"]["dryMatterPercents"]["protein"] == 17.97


def test_dog_calcium_above_the_maximum_is_flagged(client):
    rows = get_nutrient_rows(fetch_new_product(client, analysis={"calcium": 2.4, "moisture": 10}))

    assert rows["calcium"]["exceedsMaximum"] is True


def test_species_both_has_a_profile_per_species(client):
    profiles = fetch_new_product(client, species="both")["aafcoProfiles"]

    assert [profile["species"] for profile in profiles] == ["dog", "cat"]


def test_snack_has_label_values_but_no_verdicts(client):
    product = fetch_new_product(client, category="snack")

    assert (product["analysis"]["protein"], product["aafcoProfiles"]) == (24, [])


def test_grooming_product_has_no_nutrition(client):
    product = fetch_new_product(client, category="grooming")

    assert (product["nutrition"], product["foodForm"], product["aafcoProfiles"]) == (None, None, [])


def test_composition_marks_assumed_ash_without_storing_it(client):
    analysis = {"protein": 27, "fat": 18, "fiber": 4.5, "moisture": 10}

    product = fetch_new_product(client, analysis=analysis)

    assert product["analysis"]["ash"] is None
    assert product["nutrition"]["composition"] == {
        "protein": 30,
        "fat": 20,
        "carbohydrate": 37,
        "fiber": 5,
        "ash": 8,
        "isAshAssumed": True,
    }


@pytest.mark.parametrize(
    ("kcal_per_kg", "expected_energy", "expected_protein_grams"),
    [
        (None, {"kcalPerKg": 3465, "isEstimated": True}, 6.93),
        (4000, {"kcalPerKg": 4000, "isEstimated": False}, 6),
    ],
)
def test_values_per_100_kcal_prefer_declared_energy(
    client, kcal_per_kg, expected_energy, expected_protein_grams
):
    nutrition = fetch_new_product(client, kcalPerKg=kcal_per_kg)["nutrition"]

    assert nutrition["energy"] == expected_energy
    assert nutrition["gramsPer100Kcal"]["protein"] == expected_protein_grams


def test_glossary_entries_are_parallel_to_raw_materials(client):
    product = fetch_new_product(client, rawMaterials=["Zzyzx", "Taurine"])

    assert [entry and entry["name"] for entry in product["glossaryEntries"]] == [None, "Taurine"]


def test_every_allergen_is_unknown_without_raw_materials(client):
    product = fetch_new_product(client, rawMaterials=[])

    assert [result["status"] for result in product["allergens"]] == ["unknown"] * 17


def test_rating_summary_follows_rating_counts(client):
    product = create_product(client)
    set_rating_counts(client, product, {5: 2, 1: 1})

    detail = get_product(client, product)

    assert (detail["avgRating"], detail["reviewCount"]) == (3.67, 3)
    assert [row["count"] for row in detail["ratingDistribution"]] == [2, 0, 0, 0, 1]


def test_daily_portion_for_a_neutered_adult_dog(client):
    product = create_product(client)

    portion = get_body(client.get(f"/products/{product['id']}/portion", params=ADULT_DOG))

    assert portion == {"gramsPerDay": 182, "kcalPerDay": 630, "reason": None}


@pytest.mark.parametrize(
    ("product_overrides", "birth_date", "expected_reason"),
    [({"category": "snack"}, "2023-03-04", "notFood"), ({}, "2025-03-05", "lifeStageMismatch")],
)
def test_missing_daily_portion_has_a_reason(client, product_overrides, birth_date, expected_reason):
    product = create_product(client, **product_overrides)
    parameters = {**ADULT_DOG, "birthDate": birth_date}

    portion = get_body(client.get(f"/products/{product['id']}/portion", params=parameters))

    assert portion == {"gramsPerDay": None, "kcalPerDay": None, "reason": expected_reason}
