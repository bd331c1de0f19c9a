from sniffwell.core.dependencies import Dependencies
from sniffwell.products.search.service import update_search_index


def refresh_search_index(dependencies: Dependencies) -> None:
    """Load large changes, such as an import, before a search has to wait for them."""
    with dependencies.database.create_session() as session:
        update_search_index(session)
