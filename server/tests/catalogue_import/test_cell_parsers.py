from decimal import Decimal

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from sniffwell.catalogue_import.cell_parsers import (
    parse_category,
    parse_kcal_per_kg,
    parse_life_stage,
    parse_percent,
    parse_species,
)
from sniffwell.catalogue_import.headers import find_field


@pytest.mark.parametrize(
    ("text", "expected_percent"),
    [
        ("8% min", "8"),
        ("(max) 1,5 %", "1.5"),
        ("<1.0% max", "1"),
        (".80", "0.8"),
        ("Min. 26,5\u00a0%", "26.5"),
        ("Not less than 30%", "30"),
        ("1.2e-05", "0.000012"),
    ],
)
def test_parse_percent_reads_label_notation(text, expected_percent):
    assert parse_percent(text) == Decimal(expected_percent)


@pytest.mark.parametrize(
    "text", ["0.3.0% min", "8-10%", "-5", "12 g/kg", "1 5", "2027-01-05", "trace", "inf"]
)
def test_parse_percent_rejects_ambiguous_text(text):
    with pytest.raises(ValueError, match="is not a percentage"):
        parse_percent(text)


@settings(derandomize=True, deadline=None)
@given(
    percent=st.decimals(min_value=0, max_value=100, places=3),
    separator=st.sampled_from(".,"),
    template=st.sampled_from(["{}", "{}%", "{} % MIN", "(max) {} %", "<{}% max", "{}% (min.)"]),
)
def test_parse_percent_returns_the_formatted_value(percent, separator, template):
    assert parse_percent(template.format(str(percent).replace(".", separator))) == percent


@settings(derandomize=True, deadline=None)
@given(text=st.from_regex(r"[0-9]{1,2}([.,][0-9]{1,3}){2,3}%?", fullmatch=True))
def test_parse_percent_rejects_several_decimal_separators(text):
    with pytest.raises(ValueError, match="is not a percentage"):
        parse_percent(text)


@pytest.mark.parametrize(
    ("text", "expected_kcal"),
    [
        ("3650", "3650"),
        ("3,650 kcal/kg", "3650"),
        ("3.650,5", "3650.5"),
        ("3\u202f650", "3650"),
        ("865,125", "865.125"),
    ],
)
def test_parse_kcal_per_kg_reads_thousands_separators(text, expected_kcal):
    assert parse_kcal_per_kg(text) == Decimal(expected_kcal)


def test_parse_kcal_per_kg_rejects_other_units():
    with pytest.raises(ValueError, match="is not a number of kcal/kg"):
        parse_kcal_per_kg("380 kcal/cup")


@pytest.mark.parametrize(
    ("parse_choice", "text", "expected_choice"),
    [
        (parse_category, "Treats", "snack"),
        (parse_species, "Cats & Dogs", "both"),
        (parse_life_stage, "Kitten", "growth"),
        (parse_life_stage, "All Stages", "all"),
    ],
)
def test_choice_parsers_accept_synonyms(parse_choice, text, expected_choice):
    assert parse_choice(text) == expected_choice


def test_unknown_choice_lists_the_accepted_values():
    with pytest.raises(ValueError, match="'ferret' is not one of dog, cat, both"):
        parse_species("ferret")


@pytest.mark.parametrize(
    ("header_name", "expected_field"),
    [
        ("product_name", "name"),
        ("TITLE", "name"),
        ("Crude Fibre (max) %", "fiber"),
        ("Phosphorous", "phosphorus"),
        ("lifeStage", "life_stage"),
        ("kcalPerKg", "kcal_per_kg"),
        ("Energy (kcal/kg)", "kcal_per_kg"),
        ("Calcium (g/kg)", None),
        ("Protein (% dry matter)", None),
    ],
)
def test_find_field_recognizes_only_unambiguous_names(header_name, expected_field):
    assert find_field(header_name) == expected_field
