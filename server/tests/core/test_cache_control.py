def test_response_is_not_cacheable_by_default(client):
    assert client.get("/products").headers["Cache-Control"] == "no-store"


def test_route_keeps_its_own_cache_control(client):
    assert client.get("/dictionary").headers["Cache-Control"] == "no-cache"
