from tests.support.responses import get_body


def get_balance(member):
    return get_body(member.get("/points"))["balance"]


def list_ledger_amounts(member):
    """Return the amounts of the member's latest page of entries, oldest first."""
    entries = get_body(member.get("/points/entries"))["items"]
    return [entry["amount"] for entry in reversed(entries)]
