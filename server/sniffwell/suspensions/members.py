"""The moderators' member search. It matches an email address but never returns one."""

from sqlalchemy import or_, select
from sqlalchemy.orm import Session

from sniffwell.core.pagination import fetch_page
from sniffwell.suspensions.models import Suspension
from sniffwell.suspensions.schemas import MemberPage, MemberSearch, MemberSummary
from sniffwell.users.models import User
from sniffwell.users.nicknames import build_nickname_key


def search_members(session: Session, search: MemberSearch) -> MemberPage:
    statement = select(User).filter_by(deleted=False)
    if search.suspended_only:
        statement = statement.filter_by(suspended=True)
    if search.query:
        statement = statement.where(
            or_(
                User.nickname_key.startswith(build_nickname_key(search.query), autoescape=True),
                User.email == search.query.lower(),
            )
        )
    users, next_cursor = fetch_page(session, statement, [User.id], search.cursor)
    suspensions = session.scalars(
        select(Suspension).where(Suspension.user_id.in_([user.id for user in users]))
    )
    suspensions_by_user_id = {suspension.user_id: suspension for suspension in suspensions}
    items = [
        MemberSummary(
            id=user.id,
            nickname=user.nickname,
            photo_url=user.photo_url,
            role=user.role,
            created_at=user.created_at,
            suspension=suspensions_by_user_id.get(user.id),
        )
        for user in users
    ]
    return MemberPage(items=items, next_cursor=next_cursor)
