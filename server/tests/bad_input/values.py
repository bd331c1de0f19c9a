"""Bad values for one field, chosen by its JSON schema."""

import json
import math
from base64 import urlsafe_b64encode

DEFAULT_TEXT_LENGTH = 300
# Of each list of general values, per field. Raise it for a slower and more thorough run.
SAMPLED_VALUE_COUNT = 1

WRONG_TYPE_VALUES = [None, True, 1.5, -1, "text", "", [], [None], [[1]], {}, {"\ud800": 1}]
INVALID_NUMBERS = [math.nan, math.inf, -math.inf, 1e308, -1e308, 10**400, "1e999", "NaN", "٣"]
UNUSUAL_TEXTS = [" ", "\u200b\u200b", "%_\\'\"", "a\r\nb", "\u0301\u0301", "((([", "²٣", "{0}<a>"]
IDS = [str(2**63 - 1), str(2**63)]
VALUES_BY_FORMAT = {
    "date": ["0001-01-01", "9999-12-31", "2000-01-03", "2199-12-30", "2024-02-29", "2026-02-30"],
    "date-time": [
        "0001-01-01T00:00:00+23:59",
        "9999-12-31T23:59:59-23:59",
        "2000-01-01T00:00:00Z",
        "2199-12-31T23:59:59.999999Z",
        "2026-03-08T18:00:00",
    ],
    "email": ["İ" * 32 + "@example.com", "a" * 300 + "@example.com", "a@example.com\r\nBcc: b"],
}
SORT_KEYS = [
    [],
    [2**63 - 1],
    [2**63],
    [2**63 - 1, 0],
    ["0001-01-01T00:00:00+23:59", 1],
    ["2199-12-31T23:59:59Z", 2**63 - 1],
]
CURSORS = ["é", "=", *(urlsafe_b64encode(json.dumps(key).encode()).decode() for key in SORT_KEYS)]


def list_bad_values(name, schema, random):
    """Return every boundary value of schema, and a sample of the values that fit any field."""
    values = random.sample(WRONG_TYPE_VALUES, SAMPLED_VALUE_COUNT)
    if name == "cursor":
        return values + CURSORS
    if name == "id" or name.endswith("Id"):
        return values + IDS
    if "format" in schema:
        return values + VALUES_BY_FORMAT[schema["format"]]
    if schema["type"] in ("integer", "number"):
        return values + random.sample(INVALID_NUMBERS, SAMPLED_VALUE_COUNT) + _list_numbers(schema)
    if schema.get("pattern", "").startswith("^/media/"):
        return [*values, f"/media/{'0' * 32}.jpg", "/media/../\ud800"]
    if schema["type"] == "string" and "enum" not in schema:
        return values + random.sample(UNUSUAL_TEXTS, SAMPLED_VALUE_COUNT) + _list_texts(schema)
    return values


def _list_numbers(schema):
    minimum, maximum = schema.get("minimum", -(2**64)), schema.get("maximum", 2**64)
    if schema["type"] == "integer":
        return [int(minimum), int(maximum)]
    return [minimum, math.nextafter(maximum, minimum)]


def _list_texts(schema):
    max_length = schema.get("maxLength", DEFAULT_TEXT_LENGTH)
    padding = "a" * schema.get("minLength", 1)
    return [
        f"{padding}\x00",
        f"{padding}\ud800",
        "🐶" * max_length,
        # NFKC expands U+FDFA to 18 code points.
        "\ufdfa" * max_length,
    ]
