import pytest

from tests.support.products import create_product


@pytest.fixture
def product(client):
    return create_product(client)
