"""The flat front artwork of a pack: wordmark, mascot, flavor and caption."""

from PIL import Image

from dev.sample_data.drawing.assets import draw_centered_text, draw_emoji
from dev.sample_data.drawing.colors import CREAM, WHITE, darken_color, lighten_color
from dev.sample_data.drawing.shapes import Point, create_circle, create_rounded_box, fill_shape
from dev.sample_data.products.definitions import Brand, PackDesign
from dev.sample_data.products.pictures.label_backgrounds import (
    LIGHT_PATTERNS,
    render_label_background,
)


def draw_wordmark(
    image: Image.Image, brand: Brand, center: Point, color: str, max_width: float
) -> None:
    size = max_width * 0.19
    draw_centered_text(
        image,
        brand.wordmark,
        center,
        color,
        size=size,
        max_width=max_width,
        weight=brand.font_weight,
    )


def _draw_flavor_banner(label: Image.Image, design: PackDesign) -> None:
    width, height = label.size
    center_y = height * 0.78
    half_height = min(height * 0.07, 29)
    banner = (width * 0.11, center_y - half_height, width * 0.89, center_y + half_height)
    fill_shape(label, create_rounded_box(banner, 13), lighten_color(design.flavor.color, 0.78))
    draw_centered_text(
        label,
        design.flavor.name,
        (width / 2, center_y),
        darken_color(design.brand.color, 0.4),
        size=half_height * 1.1,
        max_width=width * 0.68,
    )


def render_front_label(
    design: PackDesign, size: tuple[int, int], top_margin: int = 0
) -> Image.Image:
    """Render a label of `size`, leaving `top_margin` pixels free for the pack's seal."""
    width, height = size
    brand = design.brand
    upper_height = height * 0.72 - top_margin
    center_x, center_y = center = (width / 2, top_margin + upper_height * 0.63)
    radius = min(width * 0.29, upper_height * 0.295)

    label = render_label_background(brand, size, center, radius)
    wordmark_center = (center_x, top_margin + upper_height * 0.16)
    wordmark_color = brand.color if brand.pattern in LIGHT_PATTERNS else WHITE
    draw_wordmark(label, brand, wordmark_center, wordmark_color, min(width * 0.72, height * 0.8))
    draw_emoji(label, design.mascot_emoji, center, radius * 1.5)
    for emoji, direction in ((design.flavor.main_emoji, -1), (design.flavor.side_emoji, 1)):
        emoji_center = (center_x + direction * width * 0.3, center_y + radius * 0.45)
        fill_shape(label, create_circle(emoji_center, width * 0.112), design.flavor.color)
        fill_shape(label, create_circle(emoji_center, width * 0.102), WHITE)
        draw_emoji(label, emoji, emoji_center, width * 0.155)
    _draw_flavor_banner(label, design)
    draw_centered_text(
        label,
        design.caption.upper(),
        (center_x, height * 0.91),
        CREAM,
        size=18,
        max_width=width * 0.76,
    )
    return label
