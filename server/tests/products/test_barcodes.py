import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from sniffwell.products.barcodes import parse_barcode


@pytest.mark.parametrize(
    ("text", "expected_barcode"),
    [
        ("96385074", "00000096385074"),
        ("0 36000 29145 2", "00036000291452"),
        ("0036000291452", "00036000291452"),
        ("00036000291452", "00036000291452"),
    ],
)
def test_parse_barcode_returns_gtin_14(text, expected_barcode):
    assert parse_barcode(text) == expected_barcode


@pytest.mark.parametrize("text", ["", "12345", "00000000", "3.6E+10", "٩٦٣٨٥٠٧٤"])
def test_parse_barcode_rejects_other_text(text):
    assert parse_barcode(text) is None


@settings(derandomize=True, deadline=None)
@given(index=st.integers(0, 12), increment=st.integers(1, 9))
def test_parse_barcode_detects_any_single_wrong_digit(index, increment):
    digits = list("4006381333931")
    digits[index] = str((int(digits[index]) + increment) % 10)

    assert parse_barcode("".join(digits)) is None
