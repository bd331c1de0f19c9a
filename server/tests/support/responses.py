def get_body(response):
    """Return the JSON body of a response that must have succeeded."""
    assert response.is_success, response.text
    return response.json()


def get_error(response):
    """Return (status_code, error code) for comparison with a literal pair."""
    return response.status_code, response.json().get("code")
