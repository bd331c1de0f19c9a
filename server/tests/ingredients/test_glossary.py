import pytest

from sniffwell.ingredients.glossary import GlossaryEntry, find_glossary_entry


def test_entry_has_name_role_and_explanation():
    assert find_glossary_entry("Potassium Iodide") == GlossaryEntry(
        name="Iodine",
        role="Trace mineral",
        explanation="Needed in tiny amounts to make thyroid hormones.",
    )


@pytest.mark.parametrize(
    ("raw_material", "expected_name"),
    [
        ("Fresh Deboned Chicken", "Chicken"),
        ("and cage-free eggs", "Egg"),
        ("salmon oil 1,2%", "Fish oil"),
        ("26% lamb (heart, liver).", "Lamb"),
        ("vitamin D3 3,300 I.U./kg.", "Vitamin D"),
        ("Ingredients: turkey", "Turkey"),
        ("zinc sulfate monohydrate", "Zinc"),
        ("chicken fat preserved with mixed tocopherols", "Poultry fat"),
        ("Rosemary extract. 410 kcal/cup", "Rosemary extract"),
    ],
)
def test_descriptors_quantities_and_notes_are_ignored(raw_material, expected_name):
    assert find_glossary_entry(raw_material).name == expected_name


@pytest.mark.parametrize(
    ("spellings", "expected_name"),
    [
        (["cranberry", "dried cranberries"], "Cranberry"),
        (["tomato", "tomatoes"], "Tomato"),
        (["copper sulfate", "copper sulphate"], "Copper"),
        (["Brewer’s yeast", "brewers dried yeast"], "Yeast"),
        (["flaxseed", "flax seeds", "linseed"], "Flaxseed"),
    ],
)
def test_spelling_variants_share_entry(spellings, expected_name):
    assert {find_glossary_entry(spelling).name for spelling in spellings} == {expected_name}


@pytest.mark.parametrize(
    ("raw_material", "expected_role"),
    [
        ("chicken", "Animal protein"),
        ("dehydrated chicken", "Concentrated protein"),
        ("chicken liver flavor", "Flavor"),
        ("iron sulfate", "Trace mineral"),
        ("iron oxide", "Coloring"),
        ("calcium pantothenate", "Vitamin"),
        ("calcium propionate", "Preservative"),
        ("selenium yeast", "Trace mineral"),
        ("milk thistle", "Herb"),
        ("green beans", "Vegetable"),
        ("various sugars", "Sweetener"),
        ("cocamidopropyl betaine", "Cleanser"),
        ("natural rubber", "Flexible material"),
    ],
)
def test_role_depends_on_whole_name(raw_material, expected_role):
    assert find_glossary_entry(raw_material).role == expected_role


@pytest.mark.parametrize(
    "raw_material",
    [
        "chicken of the woods",
        "water chestnut",
        "apple seeds",
        "vitamin B17",
        "sugar free",
        "chicken and liver",
    ],
)
def test_partial_name_has_no_entry(raw_material):
    assert find_glossary_entry(raw_material) is None


@pytest.mark.parametrize(
    "raw_material", ["", "dried", "(4%)", pytest.param("1" * 10_000, id="10,000 digits")]
)
def test_text_without_name_has_no_entry(raw_material):
    assert find_glossary_entry(raw_material) is None
