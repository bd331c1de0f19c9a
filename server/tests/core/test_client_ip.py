import asyncio

import pytest
from starlette.requests import HTTPConnection

from sniffwell.core.dependencies import get_client_ip


@pytest.mark.parametrize(
    ("host", "expected_ip"),
    [
        ("192.0.2.7", "192.0.2.7"),
        ("::ffff:192.0.2.7", "192.0.2.7"),
        ("2001:db8:0:1:a:b:c:d", "2001:db8:0:1::/64"),
    ],
)
def test_client_ip_identifies_one_subscriber(host, expected_ip):
    connection = HTTPConnection({"type": "http", "client": (host, 50000)})

    assert asyncio.run(get_client_ip(connection)) == expected_ip
