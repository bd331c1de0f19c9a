"""Color arithmetic on hex strings."""

from PIL import ImageColor

WHITE = "#ffffff"
CREAM = "#fff8ea"
INK = "#241c1a"


def mix_colors(start_color: str, end_color: str, ratio: float) -> str:
    """Interpolate from `start_color` at `ratio=0` to `end_color` at `ratio=1`."""
    channel_pairs = zip(ImageColor.getrgb(start_color), ImageColor.getrgb(end_color), strict=True)
    return "#" + bytes(round(start + (end - start) * ratio) for start, end in channel_pairs).hex()


def lighten_color(color: str, ratio: float) -> str:
    return mix_colors(color, WHITE, ratio)


def darken_color(color: str, ratio: float) -> str:
    return mix_colors(color, INK, ratio)
