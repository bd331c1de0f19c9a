from importlib import import_module

from alembic import context
from sqlalchemy import Connection

from sniffwell.core.database import connect_to_mysql
from sniffwell.core.models import Base
from sniffwell.core.settings import DatabaseSettings

# The routers import every model, which fills Base.metadata.
import_module("sniffwell.routers")


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata, user_module_prefix="")
    with context.begin_transaction():
        context.run_migrations()


if "connection" in context.config.attributes:
    run_migrations(context.config.attributes["connection"])
else:
    database = connect_to_mysql(DatabaseSettings().database_url.get_secret_value())
    with database.engine.begin() as new_connection:
        run_migrations(new_connection)
