import typer
from sqlalchemy import select

from sniffwell.core.commands import open_database
from sniffwell.products import service
from sniffwell.products.models import Product

BATCH_SIZE = 250


def refresh_allergens() -> None:
    """Check every stored label again. Run it after a release that changes the allergen terms."""
    with open_database() as database, database.create_session() as session:
        product_ids = session.scalars(select(Product.id).order_by(Product.id)).all()
        for start_index in range(0, len(product_ids), BATCH_SIZE):
            service.refresh_allergens(session, product_ids[start_index : start_index + BATCH_SIZE])
            session.commit()
    typer.echo(f"Checked {len(product_ids)} products.")
