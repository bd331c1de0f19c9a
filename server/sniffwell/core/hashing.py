import hmac

from sniffwell.core.settings import ApiSettings


def calculate_keyed_hash(settings: ApiSettings, value: str) -> str:
    """Hash a guessable value, such as an address or a code, so that a table does not reveal it."""
    # The prefix separates this key from the one that signs tokens.
    key = f"keyed-hash:{settings.jwt_secret.get_secret_value()}"
    return hmac.new(key.encode(), value.encode(), "sha256").hexdigest()
