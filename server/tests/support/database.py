from contextlib import contextmanager

from sqlalchemy import event

from sniffwell.core.models import Base


def delete_all_rows(database):
    """Empty every table except breeds, which no test changes."""
    with database.engine.begin() as connection:
        for table in reversed(Base.metadata.sorted_tables):
            if table.name != "breeds":
                connection.execute(table.delete())


@contextmanager
def record_statements(database):
    """Yield a list that collects SQL statements, except those of the live update poller."""
    statements = []

    def append_statement(connection, cursor, statement, *other_arguments):
        if "FROM live_updates" not in statement:
            statements.append(statement)

    event.listen(database.engine, "before_cursor_execute", append_statement)
    try:
        yield statements
    finally:
        event.remove(database.engine, "before_cursor_execute", append_statement)
