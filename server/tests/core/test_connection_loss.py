import pytest
from sqlalchemy import event, text

from tests.support.database import record_statements
from tests.support.products import create_product
from tests.support.responses import get_error
from tests.support.reviews import create_review


@pytest.fixture
def kill_connection_at(database, session):
    """Return a function that makes MySQL close the connection before a given statement."""
    remaining_count = -1
    control_connection = session.connection()

    def count_statement(connection, cursor, *other_arguments):
        nonlocal remaining_count
        remaining_count -= 1
        if remaining_count == 0:
            control_connection.execute(text(f"KILL {cursor.connection.thread_id()}"))

    def set_statement_number(statement_number):
        nonlocal remaining_count
        remaining_count = statement_number

    event.listen(database.engine, "before_cursor_execute", count_statement)
    yield set_statement_number
    event.remove(database.engine, "before_cursor_execute", count_statement)


def test_connection_loss_at_any_statement_answers_503(member, database, kill_connection_at):
    product = create_product(member.client)
    create_review(member, product)
    # This route loads the review's breed while it builds the response.
    path = f"/products/{product['id']}/own-review"
    with record_statements(database) as statements:
        member.get(path)

    errors = set()
    for statement_number in range(1, len(statements) + 1):
        kill_connection_at(statement_number)
        errors.add(get_error(member.get(path)))

    assert errors == {(503, "SERVICE_UNAVAILABLE")}
