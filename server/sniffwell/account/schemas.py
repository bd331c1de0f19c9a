from sniffwell.core.schemas import RequestModel
from sniffwell.media.schemas import MediaUrl
from sniffwell.users.nicknames import Nickname


class ProfileFields(RequestModel):
    nickname: Nickname
    photo_url: MediaUrl | None = None
