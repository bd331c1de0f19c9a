"""Text and emoji, from the font and illustration packages in node_modules."""

from functools import cache, lru_cache
from pathlib import Path
from typing import Literal

from PIL import Image, ImageDraw, ImageFont

from dev.sample_data.drawing.shapes import Point

FontWeight = Literal["Regular", "Medium", "SemiBold", "Bold", "ExtraBold", "Black"]

NODE_MODULES_DIRECTORY = Path(__file__).resolve().parents[3] / "node_modules"
FONT_DIRECTORY = NODE_MODULES_DIRECTORY / "pretendard/dist/public/static"
EMOJI_DIRECTORY = NODE_MODULES_DIRECTORY / "@lobehub/fluent-emoji-3d/assets"


@cache
def load_font(weight: FontWeight, size: int) -> ImageFont.FreeTypeFont:
    # The basic layout engine is in every Pillow build, so the output is the same everywhere.
    font_path = FONT_DIRECTORY / f"Pretendard-{weight}.otf"
    return ImageFont.truetype(font_path, size, layout_engine=ImageFont.Layout.BASIC)


@lru_cache(maxsize=512)
def load_emoji(emoji: str, size: int) -> Image.Image:
    file_stem = "-".join(f"{ord(character):04x}" for character in emoji)
    with Image.open(EMOJI_DIRECTORY / f"{file_stem}.webp") as source:
        return source.convert("RGBA").resize((size, size), Image.Resampling.BICUBIC)


def draw_emoji(image: Image.Image, emoji: str, center: Point, size: float) -> None:
    sprite = load_emoji(emoji, round(size))
    image.paste(sprite, (round(center[0] - size / 2), round(center[1] - size / 2)), sprite)


def draw_centered_text(
    image: Image.Image,
    text: str,
    center: Point,
    color: str,
    *,
    size: float,
    max_width: float,
    weight: FontWeight = "Bold",
) -> None:
    """Draw one line, reducing the font size when it would be wider than `max_width`."""
    text_width = load_font(weight, int(size)).getlength(text)
    font = load_font(weight, int(size * min(1, max_width / text_width)))
    ImageDraw.Draw(image).text(center, text, fill=color, font=font, anchor="mm")
