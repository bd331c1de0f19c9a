import re
from pathlib import Path

PACKAGE_DIRECTORY = Path(__file__).parents[1] / "sniffwell"
PACKAGES_BY_LEVEL = [
    ["core"],
    ["ingredients", "nutrition", "users"],
    ["auth"],
    ["audit_log", "idempotency", "live_updates", "media"],
    ["dictionary", "notifications", "pets", "points", "products"],
    [
        "catalogue_import",
        "catalogue_requests",
        "community",
        "donations",
        "error_reports",
        "inquiries",
        "recommendations",
        "trials",
    ],
    ["reviews"],
    ["reports", "suspensions"],
    ["account", "moderator_console"],
    ["public_pages"],
]
LEVELS = {name: level for level, names in enumerate(PACKAGES_BY_LEVEL) for name in names}


def test_packages_import_only_lower_levels():
    violations = [
        f"{path.parent.name}/{path.name} imports {imported_package}"
        for path in PACKAGE_DIRECTORY.glob("*/*.py")
        for imported_package in re.findall(r"(?:from|import) sniffwell\.(\w+)", path.read_text())
        if imported_package != path.parent.name
        and LEVELS[imported_package] >= LEVELS[path.parent.name]
    ]

    assert violations == []
