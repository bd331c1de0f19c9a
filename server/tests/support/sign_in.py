from tests.support.responses import get_body

EMAIL = "owner@example.com"


def post_code_request(client, email=EMAIL):
    return client.post("/auth/request-code", json={"email": email})


def request_code(client, email=EMAIL):
    """Request a code and return it as read from the email."""
    get_body(post_code_request(client, email))
    return client.app.state.dependencies.mailer.emails[-1].highlight


def verify_code(client, code, email=EMAIL):
    return client.post("/auth/verify", json={"email": email, "code": code})


def sign_in(client, email=EMAIL):
    return verify_code(client, request_code(client, email), email)


def build_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"
