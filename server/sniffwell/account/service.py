from sqlalchemy.orm import Session

from sniffwell.account.schemas import ProfileFields
from sniffwell.media.service import replace_attachments
from sniffwell.users.models import User
from sniffwell.users.service import lock_user, update_profile


def update_account(session: Session, user_id: int, fields: ProfileFields) -> User:
    user = lock_user(session, user_id)
    replace_attachments(session, user.id, [user.photo_url], [fields.photo_url])
    update_profile(session, user, fields.nickname, fields.photo_url)
    return user
