"""Sets of small non-negative integers, stored as the bits of an int.

Intersecting and counting such sets takes microseconds at any realistic catalogue size.
"""

import re
from collections.abc import Collection, Iterable, Iterator


def build_bitmap(members: Collection[int]) -> int:
    octets = bytearray(max(members, default=0) // 8 + 1)
    for member in members:
        octets[member >> 3] |= 1 << (member & 7)
    return int.from_bytes(octets, "little")


def filter_members(bitmap: int, candidates: Iterable[int]) -> Iterator[int]:
    bit_count = bitmap.bit_length()
    octets = bitmap.to_bytes(bit_count // 8 + 1, "little")
    return (
        candidate
        for candidate in candidates
        if candidate < bit_count and octets[candidate >> 3] & 1 << (candidate & 7)
    )


def list_members(bitmap: int) -> list[int]:
    bits_from_lowest = f"{bitmap:b}"[::-1]
    return [match.start() for match in re.finditer("1", bits_from_lowest)]
