from typing import Annotated

from pydantic import Field

from sniffwell.core.schemas import RequestModel, UserText

_DeviceText = Annotated[UserText, Field(min_length=1, max_length=100)]


class DeviceInfo(RequestModel):
    """What inquiries and error reports say about the phone. It identifies no single device."""

    model: _DeviceText
    os: _DeviceText
    app_version: _DeviceText
