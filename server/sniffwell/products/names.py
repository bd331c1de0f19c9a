def format_full_name(brand: str, name: str) -> str:
    """Join `brand`, which can be empty, and `name`, unless `name` already starts with it."""
    if name.lower().startswith(f"{brand.lower()} "):
        return name
    return f"{brand} {name}".strip()
