import pytest

from tests.ingredients.support import get_allergens, get_chicken_result, get_flagged_allergens


@pytest.mark.parametrize(
    ("word", "expected_allergen"),
    [
        ("com", "corn"),
        ("s0y", "soy"),
        ("ch!cken", "chicken"),
        ("rlce", "rice"),
        ("eqgs", "egg"),
        ("1amb", "lamb"),
        ("Wheal", "wheat"),
        ("pcas", "pea"),
    ],
)
def test_misread_word_reports_may_contain(word, expected_allergen):
    assert get_allergens(f"Rabbit, dried {word}, salt", "mayContain") == {expected_allergen}


@pytest.mark.parametrize("remark", ["Heat treated", "Rich in fiber", "See tumble.com"])
def test_ordinary_similar_word_flags_nothing(remark):
    assert get_flagged_allergens(f"Rabbit, salt. {remark}") == set()


def test_three_misspelled_words_report_unknown():
    label = "Rabbit, h_n, peas, salt, kelp, apples, zinc sultate, taurne, tocopherals"

    assert get_chicken_result(label).status == "unknown"


def test_two_misspelled_words_report_not_listed():
    assert get_chicken_result("Rabbit, peas, salt, zinc sultate, taurne").status == "notListed"


def test_british_spellings_are_not_misspellings():
    label = "Rabbit, peas, salt, kelp, caramel colour, iodised salt, mint flavoured oil"

    assert get_chicken_result(label).status == "notListed"
