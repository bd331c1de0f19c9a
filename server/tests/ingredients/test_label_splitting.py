import re

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from sniffwell.ingredients.label_splitting import remove_bracketed_text, split_label

seeded_settings = settings(derandomize=True, deadline=None, max_examples=200)
label_strategy = st.text(alphabet="ab1%. \n,;()[]{}é닭", max_size=40)
raw_material_strategy = st.sampled_from(["Lamb", "oil 1,2%", "fish (cod, hake)", "mix [A; B (c)]"])


@pytest.mark.parametrize(
    ("label", "expected_raw_materials"),
    [
        pytest.param("Duck, rice; salt", ["Duck", "rice", "salt"], id="comma and semicolon"),
        pytest.param("鶏肉、米（玄米、白米）", ["鶏肉", "米（玄米、白米）"], id="full-width"),
        pytest.param(" Duck ,, ;\nrice,", ["Duck", "rice"], id="empty segments"),
        pytest.param(" ", [], id="blank label"),
        pytest.param(
            "Salmon (26,5%), rice, salmon oil 1,2%",
            ["Salmon (26,5%)", "rice", "salmon oil 1,2%"],
            id="decimal comma",
        ),
        pytest.param(
            "Lamb, vitamins [A, C (ascorbic acid)], vitamin D3 3,300 I.U./kg.",
            ["Lamb", "vitamins [A, C (ascorbic acid)]", "vitamin D3 3,300 I.U./kg."],
            id="nested brackets and thousands separator",
        ),
        pytest.param("INGREDIENTS: Duck, vitamin E.", ["Duck", "vitamin E"], id="heading, period"),
        pytest.param("_Composition :_ Canard, riz", ["Canard", "riz"], id="heading with markup"),
        pytest.param("With tuna: tuna, salt", ["With tuna: tuna", "salt"], id="variety name"),
        pytest.param(
            "Beef\r\nLiver (4%,\ndried)", ["Beef", "Liver (4%, dried)"], id="one per line"
        ),
        pytest.param("Duck, sweet\npotato", ["Duck", "sweet potato"], id="line wrap"),
        pytest.param(
            "Duck, salt. Free from beef, egg and soy.",
            ["Duck", "salt. Free from beef, egg and soy"],
            id="absence claim",
        ),
        pytest.param("Red 40,salt,4% rice", ["Red 40", "salt", "4% rice"], id="digit on one side"),
        pytest.param("Duck (4%, rice, salt", ["Duck (4%", "rice", "salt"], id="unclosed bracket"),
        pytest.param("Duck), fish (cod, hake)", ["Duck)", "fish (cod, hake)"], id="unopened"),
        pytest.param("Mix [A, B), salt", ["Mix [A, B)", "salt"], id="mismatched bracket types"),
    ],
)
def test_split_label_returns_raw_materials(label, expected_raw_materials):
    assert split_label(label) == expected_raw_materials


def test_split_label_handles_deep_nesting():
    label = "(" * 5_000 + "a,b" + ")" * 5_000

    assert split_label(label) == [label]


@seeded_settings
@given(label_strategy)
def test_split_label_removes_only_punctuation_and_whitespace(label):
    joined_text = "".join(split_label(label))

    assert re.sub(r"[\s,;.]", "", joined_text) == re.sub(r"[\s,;.]", "", label)


@seeded_settings
@given(label_strategy)
def test_split_label_returns_trimmed_nonempty_text(label):
    assert all(text and text == text.strip() for text in split_label(label))


@seeded_settings
@given(st.lists(raw_material_strategy))
def test_split_label_reverses_join(raw_materials):
    assert split_label(", ".join(raw_materials)) == raw_materials


@pytest.mark.parametrize(
    ("text", "expected_text"),
    [
        ("cod (fresh [4%]) liver", "cod  liver"),
        ("Vitamins (biotin", "Vitamins "),
        ("biotin)", "biotin"),
    ],
)
def test_remove_bracketed_text_keeps_text_outside_brackets(text, expected_text):
    assert remove_bracketed_text(text) == expected_text
