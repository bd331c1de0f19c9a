from sniffwell.pets.breeds import list_breeds
from tests.support.responses import get_body


def get_breed_id(client, species, name):
    with client.app.state.dependencies.database.create_session() as session:
        return next(str(breed.id) for breed in list_breeds(session, species) if breed.name == name)


def build_pet_fields(client, species="dog", breed="Mixed", **overrides):
    """Describe a three-year-old neutered pet of 10 kg. overrides use the API's field names."""
    return {
        "name": "Mochi",
        "species": species,
        "breedId": get_breed_id(client, species, breed),
        "birthDate": "2023-03-04",
        "weightKg": 10,
        "neutered": True,
        **overrides,
    }


def create_pet(member, **overrides):
    return get_body(member.post("/pets", json=build_pet_fields(member.client, **overrides)))
