"""Sets of small non-negative integers, stored as the bits of an int.

Intersecting and counting such sets takes microseconds at any realistic catalogue size.
"""

import re
from collections.abc import Collection


def build_bitmap(members: Collection[int]) -> int:
    octets = bytearray(max(members, default=0) // 8 + 1)
    for member in members:
        octets[member >> 3] |= 1 << (member & 7)
    return int.from_bytes(octets, "little")


def format_bitmap(bitmap: int) -> str:
    """Return text whose character at index n is "1" if n is a member."""
    return f"{bitmap:b}"[::-1]


def list_members(bitmap: int) -> list[int]:
    return [match.start() for match in re.finditer("1", format_bitmap(bitmap))]
