from typing import Annotated

from pydantic import StringConstraints

from sniffwell.core.schemas import ResponseModel

FILE_NAME_PATTERN = r"[0-9a-f]{32}\.jpg"

MediaUrl = Annotated[str, StringConstraints(pattern=f"^/media/{FILE_NAME_PATTERN}$")]


class UploadResult(ResponseModel):
    url: str
