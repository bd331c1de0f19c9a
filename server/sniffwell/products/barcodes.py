import re

GTIN_LENGTH = 14

_SEPARATOR_PATTERN = re.compile(r"[\s-]")
_GTIN_PATTERN = re.compile(r"[0-9]{8}|[0-9]{12,14}")


def calculate_check_digit(digits: str) -> str:
    """Return the GS1 check digit that follows digits."""
    weighted_sum = sum(
        int(digit) * (1 if index % 2 else 3) for index, digit in enumerate(reversed(digits))
    )
    return str(-weighted_sum % 10)


def parse_barcode(text: str) -> str | None:
    """Return text as a GTIN-14, or None unless it is a valid GTIN-8, -12, -13 or -14."""
    digits = _SEPARATOR_PATTERN.sub("", text)
    # All zeros pass the checksum, but are a common placeholder for a missing barcode.
    if not _GTIN_PATTERN.fullmatch(digits) or int(digits) == 0:
        return None
    return digits.zfill(GTIN_LENGTH) if calculate_check_digit(digits[:-1]) == digits[-1] else None
