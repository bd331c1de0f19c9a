import pytest

from tests.support.concurrency import count_status_codes, run_in_parallel
from tests.support.pets import build_pet_fields, create_pet, get_breed_id
from tests.support.responses import get_body, get_error


def list_pets(member):
    return get_body(member.get("/pets"))["items"]


def test_created_pet_is_listed(member):
    pet = create_pet(member, breed="Shiba Inu", weightKg=9.979, avoidedAllergens=["chicken"])

    assert list_pets(member) == [
        {
            "id": pet["id"],
            "name": "Mochi",
            "species": "dog",
            "breedId": pet["breedId"],
            "breedName": "Shiba Inu",
            "birthDate": "2023-03-04",
            "ageGroup": "adult",
            "weightKg": 9.979,
            "neutered": True,
            "avoidedAllergens": ["chicken"],
            "photoUrl": None,
        }
    ]


@pytest.mark.parametrize(
    ("birth_date", "expected_age_group"),
    [
        ("2025-03-05", "young"),
        ("2025-03-04", "adult"),
        ("2019-03-05", "adult"),
        ("2019-03-04", "senior"),
    ],
)
def test_age_group_uses_completed_years(member, birth_date, expected_age_group):
    assert create_pet(member, birthDate=birth_date)["ageGroup"] == expected_age_group


@pytest.mark.parametrize(
    ("field", "value"), [("birthDate", "2026-03-06"), ("name", "  "), ("weightKg", 0)]
)
def test_invalid_field_is_named(client, member, field, value):
    response = member.post("/pets", json=build_pet_fields(client, **{field: value}))

    assert [error["field"] for error in response.json()["fieldErrors"]] == [field]


def test_breed_of_another_species_is_refused(client, member):
    fields = build_pet_fields(client, breedId=get_breed_id(client, "cat", "Domestic Shorthair"))

    assert get_error(member.post("/pets", json=fields)) == (422, "VALIDATION_FAILED")


def test_update_replaces_fields(client, member):
    pet = create_pet(member)

    member.put(f"/pets/{pet['id']}", json=build_pet_fields(client, name="Kona", weightKg=None))

    assert [(pet["name"], pet["weightKg"]) for pet in list_pets(member)] == [("Kona", None)]


def test_deleted_pet_is_not_listed(member):
    member.delete(f"/pets/{create_pet(member)['id']}")

    assert list_pets(member) == []


def test_pet_of_another_member_is_not_listed(member, other_member):
    create_pet(member)

    assert list_pets(other_member) == []


def test_pet_of_another_member_cannot_be_updated(client, member, other_member):
    response = other_member.put(f"/pets/{create_pet(member)['id']}", json=build_pet_fields(client))

    assert get_error(response) == (404, "NOT_FOUND")


def test_pet_of_another_member_cannot_be_deleted(member, other_member):
    assert get_error(other_member.delete(f"/pets/{create_pet(member)['id']}")) == (404, "NOT_FOUND")


def test_parallel_creates_stop_at_twenty_pets(client, member):
    fields = build_pet_fields(client)

    responses = run_in_parallel(lambda _: member.post("/pets", json=fields), range(22))

    assert count_status_codes(responses) == {201: 20, 409: 2}


@pytest.mark.parametrize(("species", "minimum_count"), [("dog", 200), ("cat", 50)])
def test_migration_loads_breeds(client, species, minimum_count):
    breeds = get_body(client.get("/breeds", params={"species": species}))["items"]

    assert len(breeds) >= minimum_count
