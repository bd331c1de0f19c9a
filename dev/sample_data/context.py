from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta

from PIL.Image import Image
from sqlalchemy.orm import Session

from dev.api.stand_ins import OffsetClock
from dev.sample_data.logins import TestLogin
from sniffwell.core.clock import Clock
from sniffwell.core.dependencies import Dependencies
from sniffwell.media.files import write_image_files
from sniffwell.media.images import EncodedImage, encode_image
from sniffwell.media.service import create_upload
from sniffwell.pets.models import Pet
from sniffwell.products.models import Product
from sniffwell.users.models import User


@dataclass(frozen=True)
class SampleMember:
    user: User
    pets: list[Pet]


@dataclass
class SampleContext:
    """What the loading steps share. Steps flush; the loader commits."""

    session: Session
    dependencies: Dependencies
    product_count: int
    members_by_login: dict[TestLogin, SampleMember] = field(default_factory=dict)
    # Everyone except the test logins. Each has at least one pet.
    members: list[SampleMember] = field(default_factory=list)
    # In id order, starting with the featured products.
    products: list[Product] = field(default_factory=list)

    def create_past_clock(self, age: timedelta) -> Clock:
        """Return a clock that makes a service date its rows age ago."""
        clock = self.dependencies.clock
        return OffsetClock(clock.time_zone, clock.get_now() - age - datetime.now(UTC))

    def upload_picture(self, picture: Image, owner_id: int | None) -> str:
        return self.upload_encoded_image(encode_image(picture), owner_id)

    def upload_encoded_image(self, image: EncodedImage, owner_id: int | None) -> str:
        url = create_upload(self.session, self.dependencies.clock, owner_id)
        write_image_files(self.dependencies.media_storage, url, image)
        return url
