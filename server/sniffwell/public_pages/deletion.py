from sqlalchemy.orm import Session

from sniffwell.account.deletion import delete_account
from sniffwell.auth.dependencies import consume_write_limit
from sniffwell.auth.schemas import CodeVerification
from sniffwell.auth.sign_in_codes import consume_code
from sniffwell.core.dependencies import Dependencies
from sniffwell.users.service import find_user_by_email


def delete_account_by_code(
    session: Session,
    dependencies: Dependencies,
    verification: CodeVerification,
    *,
    delete_content: bool,
) -> bool:
    """Delete the account of a verified address. Return False if the address has no account."""
    clock, settings = dependencies.clock, dependencies.settings
    consume_code(session, clock, settings, verification.email, verification.code)
    user = find_user_by_email(session, verification.email)
    if user is None:
        return False
    # Without this lock, a write in progress in the app could add data to the deleted account.
    consume_write_limit(session, dependencies, user)
    if not user.deleted:
        delete_account(session, clock, settings, user.id, delete_content=delete_content)
    return True
