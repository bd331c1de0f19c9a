from tests.support.responses import get_body


def build_entry_fields(**overrides):
    return {
        "name": "Quince",
        "aliases": ["membrillo"],
        "verdictDog": "caution",
        "verdictCat": "caution",
        "summary": "Never the seeds",
        "reason": "The cooked flesh is not toxic, but the seeds release cyanide.",
        "amountNote": "A small cooked piece.",
        "symptoms": "Vomiting, Diarrhea",
        "sourceUrl": "https://example.com/quince",
        "illustration": "pear",
        "featured": False,
        **overrides,
    }


def post_entry(moderator, **overrides):
    return moderator.post("/moderator/dictionary", json=build_entry_fields(**overrides))


def create_entry(moderator, **overrides):
    return get_body(post_entry(moderator, **overrides))


def put_entry(moderator, entry, **changes):
    body = {name: value for name, value in entry.items() if name != "id"}
    return moderator.put(f"/moderator/dictionary/{entry['id']}", json={**body, **changes})


def list_entries(client):
    return get_body(client.get("/dictionary"))["items"]
