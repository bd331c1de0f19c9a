"""Simple illustrated scenes that stand in for members' photos."""

from collections.abc import Callable, Sequence
from typing import Literal

from PIL import Image, ImageOps

from dev.sample_data.drawing.assets import draw_emoji
from dev.sample_data.drawing.colors import INK, WHITE
from dev.sample_data.drawing.lighting import blur_shape, draw_drop_shadow
from dev.sample_data.drawing.shapes import (
    Point,
    create_ellipse,
    create_rounded_box,
    create_stroke,
    fill_shape,
)

SceneBackground = Literal["park", "room", "beach", "snow"]

SCENE_SIZE = (800, 800)
SUBJECT_POSITION = (400, 630)
PROP_POSITIONS = ((645, 665), (155, 665))


def _create_vertical_gradient(top_color: str, bottom_color: str) -> Image.Image:
    return ImageOps.colorize(Image.linear_gradient("L").resize(SCENE_SIZE), top_color, bottom_color)


def _render_park() -> Image.Image:
    image = _create_vertical_gradient("#b5e0f7", WHITE)
    draw_emoji(image, "☁️", (190, 180), 160)
    draw_emoji(image, "☀️", (650, 175), 120)
    fill_shape(image, create_ellipse((240, 430, 1100, 800)), "#bfe3a0")
    draw_emoji(image, "🌲", (700, 380), 150)
    fill_shape(image, create_ellipse((-400, 465, 1000, 1100)), "#9bd17e")
    draw_emoji(image, "🌳", (110, 400), 200)
    return image


def _render_room() -> Image.Image:
    image = _create_vertical_gradient("#fcefdc", "#f3d7b8")
    fill_shape(image, create_rounded_box((0, 500, 800, 520), 0), WHITE)
    fill_shape(image, create_rounded_box((0, 520, 800, 800), 0), "#d9ae80")
    fill_shape(image, create_ellipse((60, 555, 740, 725)), "#7fb5b0")
    fill_shape(image, create_ellipse((100, 570, 700, 708)), "#a3cdc8")
    window_frame = create_rounded_box((70, 130, 290, 370), 14)
    draw_drop_shadow(image, window_frame, 5)
    fill_shape(image, window_frame, WHITE)
    fill_shape(image, create_rounded_box((84, 144, 276, 356), 6), "#c3e5f7")
    fill_shape(image, create_stroke((180, 144), (180, 356), width=10), WHITE)
    fill_shape(image, create_stroke((84, 250), (276, 250), width=10), WHITE)
    draw_emoji(image, "🪴", (690, 455), 190)
    return image


def _render_beach() -> Image.Image:
    image = _create_vertical_gradient("#ffd9c2", WHITE)
    draw_emoji(image, "☀️", (160, 200), 140)
    fill_shape(image, create_rounded_box((0, 370, 800, 640), 0), "#7ccbdc")
    fill_shape(image, create_ellipse((-400, 485, 1100, 1000)), WHITE)
    fill_shape(image, create_ellipse((-400, 500, 1100, 1040)), "#f6e0b0")
    draw_emoji(image, "🌴", (700, 450), 260)
    return image


def _render_snow() -> Image.Image:
    image = _create_vertical_gradient("#9dbfe0", WHITE)
    for position, size in (((140, 190), 70), ((400, 170), 50), ((640, 200), 80)):
        draw_emoji(image, "❄️", position, size)
    fill_shape(image, create_ellipse((240, 430, 1100, 800)), "#e3edf7")
    draw_emoji(image, "🌲", (700, 380), 170)
    fill_shape(image, create_ellipse((-400, 465, 1000, 1100)), "#f1f6fb")
    draw_emoji(image, "⛄", (115, 410), 180)
    return image


BACKGROUND_RENDERERS: dict[SceneBackground, Callable[[], Image.Image]] = {
    "park": _render_park,
    "room": _render_room,
    "beach": _render_beach,
    "snow": _render_snow,
}


def _draw_standing_emoji(image: Image.Image, emoji: str, bottom_center: Point, size: int) -> None:
    x, y = bottom_center
    shadow = create_ellipse((x - size * 0.42, y - size * 0.14, x + size * 0.42, y))
    fill_shape(image, blur_shape(shadow, 8, 0.22), INK)
    draw_emoji(image, emoji, (x, y - size / 2), size)


def render_scene_picture(
    background: SceneBackground, subject_emoji: str, prop_emojis: Sequence[str] = ()
) -> Image.Image:
    """Render `subject_emoji` in the center, with at most two `prop_emojis` beside it."""
    image = BACKGROUND_RENDERERS[background]()
    _draw_standing_emoji(image, subject_emoji, SUBJECT_POSITION, 350)
    for emoji, position in zip(prop_emojis, PROP_POSITIONS[: len(prop_emojis)], strict=True):
        _draw_standing_emoji(image, emoji, position, 140)
    return image
