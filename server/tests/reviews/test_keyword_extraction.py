import pytest
from hypothesis import given
from hypothesis import strategies as st

from sniffwell.reviews.keyword_extraction import extract_keywords, find_words_with_stem, stem_word


@pytest.mark.parametrize(
    ("text", "expected_words"),
    [
        pytest.param("My dog really loves this food", [], id="stopwords"),
        pytest.param("She'd, she’ll, we're", [], id="contractions"),
        pytest.param("The bag’s zipper", ["bag", "zipper"], id="possessive"),
        pytest.param("Treats, treat", ["treats"], id="plural"),
        pytest.param("Teeth, tooth", ["teeth"], id="irregular plural"),
        pytest.param("Easy, easier", ["easy"], id="comparative"),
        pytest.param("Pâté, pate", ["pâté"], id="accents"),
        pytest.param("Last one lasted", ["lasted"], id="exact stopword"),
        pytest.param("12kg 🐶 !!!", [], id="numbers and symbols"),
        pytest.param("z" * 31, [], id="overlong word"),
        pytest.param("강아지가 털이 냄새에서는", ["털", "냄새"], id="Korean particles"),
        pytest.param("알갱이 알갱이가", ["알갱이"], id="Korean noun that ends like a particle"),
    ],
)
def test_extracts_each_keyword_once(text, expected_words):
    assert list(extract_keywords(text).values()) == expected_words


def test_contraction_is_not_highlighted_as_similar_word():
    assert find_words_with_stem("She’d stopped shedding", "shed") == ["shedding"]


@given(st.text())
def test_displayed_word_finds_its_own_stem(text):
    words_by_stem = extract_keywords(text)

    assert [stem_word(word) for word in words_by_stem.values()] == list(words_by_stem)
