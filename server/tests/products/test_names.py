import pytest

from sniffwell.products.models import Product


@pytest.mark.parametrize(
    ("brand", "name", "expected_full_name"),
    [
        ("Northpaw", "Salmon Kibble", "Northpaw Salmon Kibble"),
        ("NORTHPAW", "Northpaw Salmon Kibble", "Northpaw Salmon Kibble"),
        ("North", "Northern Salmon", "North Northern Salmon"),
        ("", "Salmon Kibble", "Salmon Kibble"),
    ],
)
def test_full_name_contains_brand_once(brand, name, expected_full_name):
    assert Product(brand=brand, name=name).full_name == expected_full_name
