from enum import StrEnum

from sniffwell.core.species import Species


class ProductCategory(StrEnum):
    FOOD = "food"
    SNACK = "snack"
    SUPPLEMENT = "supplement"
    GROOMING = "grooming"
    TOY = "toy"
    OTHER = "other"

    @property
    def is_edible(self) -> bool:
        return self in (ProductCategory.FOOD, ProductCategory.SNACK, ProductCategory.SUPPLEMENT)


class ProductSpecies(StrEnum):
    DOG = "dog"
    CAT = "cat"
    BOTH = "both"

    @property
    def pet_species(self) -> tuple[Species, ...]:
        return tuple(Species) if self is ProductSpecies.BOTH else (Species(self.value),)


class ProductSource(StrEnum):
    IMPORT = "import"
    REQUEST = "request"
    STAFF = "staff"


class ProductSort(StrEnum):
    MOST_REVIEWED = "mostReviewed"
    TOP_RATED = "topRated"
    NEWEST = "newest"
