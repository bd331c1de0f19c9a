import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from sniffwell.ingredients.allergen_check import check_allergens
from sniffwell.ingredients.allergens import Allergen, AllergenResult
from tests.ingredients.support import get_allergens, get_chicken_result, get_flagged_allergens

POULTRY = {"chicken", "turkey", "duck"}
MEATS = POULTRY | {"beef", "lamb", "pork"}


@pytest.mark.parametrize(
    ("raw_materials", "expected_allergen"),
    [
        (["CHICKEN FAT", "hydrolysed chicken", "Cornish hen", "free-range chicken"], "chicken"),
        (["poulet", "pollo", "frango", "kip", "курица", "κοτόπουλο", "닭고기", "鶏肉"], "chicken"),
        (["Hühnerleber", "kippenvlees", "kyllingmel", "kurczaka"], "chicken"),
        (["veal", "bovine", "corned beef", "bully stick", "bœuf", "Rinderherz"], "beef"),
        (["whey", "sodium caseinate", "buttermilk", "goat's milk", "lait"], "dairy"),
        (["wheatgerm", "semolina", "whole grain wheat", "blé", "Vollkornweizen"], "wheat"),
        (["dried egg product", "eggshell membrane", "œufs", "Volleipulver"], "egg"),
        (["soybean meal", "tofu", "soy lecithin", "Sojaöl"], "soy"),
        (["corn gluten meal", "maize", "whole grain corn", "maïs"], "corn"),
        (["whitefish", "anchovies", "cod liver oil", "Thunfisch", "zalmolie"], "fish"),
        (["lamb liver", "mutton", "ovine", "foie d'agneau"], "lamb"),
        (["ham", "lard", "pork rind", "porcine plasma", "Schweinefleisch"], "pork"),
        (["brewers rice", "rice bran", "whole grain brown rice", "riz"], "rice"),
        (["peas", "pea flour", "pea starch", "Erbsenprotein"], "pea"),
        (["oatmeal", "oat groats", "50 g oats", "Haferflocken"], "oat"),
        (["turkey giblets", "dinde", "Putenfleisch"], "turkey"),
        (["duck fat", "canard", "Entenfleisch"], "duck"),
        (["shellfish", "crayfish", "cuttlefish", "krill", "green-lipped mussels"], "shellfish"),
        (["potatoes", "potato starch", "pommes de terre"], "potato"),
    ],
)
def test_named_source_flags_only_its_group(raw_materials, expected_allergen):
    for raw_material in raw_materials:
        assert get_allergens(raw_material, "contains") == {expected_allergen}, raw_material
        assert get_allergens(raw_material, "mayContain") == set(), raw_material


@pytest.mark.parametrize(
    "label",
    [
        "chickpeas, chick peas, chicory, chickweed",
        "beet pulp, beefsteak tomato, zinc oxide, antioxidants",
        "milk thistle, coconut milk, peanut butter, shea butter, butternut squash",
        "lactic acid, calcium lactate, Lactobacillus, Bifidobacterium animalis, cream of tartar",
        "buckwheat flour, eggplant, veggies, sunflower lecithin, acorn squash, peppercorns",
        "lamb's lettuce, chamomile, pigment, pigeon, licorice, peanuts, pears, pearl barley",
        "goat, sodium benzoate, turkey tail mushroom, duckweed, crab apple, oyster mushrooms",
        "sweet potatoes, tapioca starch, kidney beans, vegetable broth, rabbit liver",
        "beech wood, cotton cord, dyed feathers",
        "Buchweizen, Süßkartoffeln, Kichererbsen, pois chiches, patates douces",
    ],
)
def test_similar_names_flag_nothing(label):
    assert get_flagged_allergens(label) == set()


def test_recognized_label_reports_other_groups_as_not_listed():
    label = "Duck, buckwheat, chickpeas, chicory, eggplant, milk thistle"

    assert get_allergens(label, "notListed") == set(Allergen) - {"duck"}


@pytest.mark.parametrize(
    ("label", "expected_allergens"),
    [
        ("poultry fat", POULTRY),
        ("feather meal", POULTRY),
        ("salmon, necks", MEATS),
        ("filet mignon flavor", {"beef", "lamb"}),
        ("Geflügelfleischmehl", POULTRY),
        ("meat by-products", MEATS),
        ("natural flavours", MEATS),
        ("liver", MEATS),
        ("animal digest", MEATS | {"fish"}),
        ("meat and animal derivatives (4% beef)", MEATS - {"beef"}),
        ("meat (beef 4%)", MEATS - {"beef"}),
        ("turkey and liver", MEATS - {"turkey"}),
        ("filling (salmon, liver)", MEATS),
        ("duck (duck, water, gelatin)", {"beef", "pork"}),
        ("cereals (rice 4%)", {"wheat", "corn", "oat"}),
        ("lecithin", {"egg", "soy"}),
        ("modified starch", {"corn", "potato", "wheat"}),
        ("seafood", {"fish", "shellfish"}),
    ],
)
def test_generic_term_reports_may_contain(label, expected_allergens):
    assert get_allergens(label, "mayContain") == expected_allergens


@pytest.mark.parametrize(
    "label",
    ["lamb meat and bone meal", "lamb bone broth", "liver of lamb", "Lamb 70% (heart, liver 5%)"],
)
def test_named_species_cancels_generic_term(label):
    assert get_flagged_allergens(label) == {"lamb"}


@pytest.mark.parametrize(
    ("label", "expected_allergens"),
    [
        ("freshchickenliver", {"chicken"}),
        ("dontpoulet4%", {"chicken"}),
        ("chi cken", {"chicken"}),
        ("tur-\nkey, salt", {"turkey"}),
        ("wholebrownrice", {"rice"}),
        ("driedcod", {"fish"}),
    ],
)
def test_spacing_error_does_not_hide_allergen(label, expected_allergens):
    assert get_allergens(label, "contains") == expected_allergens


@pytest.mark.parametrize("word", ["chiken", "chlcken", "chikcen", "pouitry"])
def test_misspelled_term_reports_may_contain(word):
    assert get_chicken_result(f"{word}, rice, salt").status == "mayContain"


@pytest.mark.parametrize("label", ["filling (coconut, milk)", "coconut\nmilk"])
def test_phrase_does_not_span_separator(label):
    assert get_allergens(label, "contains") == {"dairy"}


def test_phrase_spans_a_line_wrap():
    assert get_flagged_allergens("Duck, sweet\npotato") == {"duck"}


def test_result_names_first_contains_match_over_earlier_generic_term():
    result = get_chicken_result("Animal fat, Chicken Meal (4%), chicken")

    assert result == AllergenResult("chicken", "contains", "Chicken Meal (4%)", 1)


def test_result_names_generic_raw_material():
    result = get_chicken_result("Rice, salt, animal fat")

    assert result == AllergenResult("chicken", "mayContain", "animal fat", 2)


def test_foreign_term_in_english_label_reports_contains():
    assert get_chicken_result("Rice, peas, Hähnchenbrust, salt").status == "contains"


@pytest.mark.parametrize(
    "label",
    [
        pytest.param("", id="no list"),
        pytest.param("130gr", id="not a list"),
        pytest.param("crude protein 30%, crude fat 12%, moisture 10%", id="analysis only"),
        pytest.param("Canard, riz, amidon de légumes, taurine", id="French"),
        pytest.param("rice, xylocarp", id="exactly half recognized"),
    ],
)
def test_unrecognized_label_reports_unknown(label):
    assert get_chicken_result(label) == AllergenResult("chicken", "unknown", None, None)


def test_unrecognized_label_still_reports_matches():
    label = "Canard, graisse de volaille, carottes, substances minérales"

    assert get_flagged_allergens(label) == POULTRY


@settings(derandomize=True, deadline=None)
@given(st.lists(st.text()))
def test_any_text_gives_one_result_per_group(raw_materials):
    assert [result.allergen for result in check_allergens(raw_materials)] == list(Allergen)
