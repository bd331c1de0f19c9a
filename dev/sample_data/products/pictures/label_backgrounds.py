"""The background patterns that distinguish one brand's labels from another's."""

from collections.abc import Callable

from PIL import Image

from dev.sample_data.drawing.colors import CREAM, darken_color, lighten_color
from dev.sample_data.drawing.shapes import (
    Point,
    create_circle,
    create_polygon,
    create_rounded_box,
    fill_shape,
    trace_arc,
    trace_curve,
)
from dev.sample_data.products.definitions import Brand, LabelPattern

# These patterns are drawn on cream. The others are drawn on the brand color.
LIGHT_PATTERNS: set[LabelPattern] = {"hills", "stripes"}


def _fill_below_wave(label: Image.Image, y: float, amplitude: float, color: str) -> None:
    width, height = label.size
    wave = create_polygon(
        *trace_curve((0, y), (width * 0.25, y - amplitude), (width / 2, y)),
        *trace_curve((width / 2, y), (width * 0.75, y + amplitude), (width, y)),
        (width, height),
        (0, height),
    )
    fill_shape(label, wave, color)


def _draw_medallion(label: Image.Image, brand: Brand, center: Point, radius: float) -> None:
    _fill_below_wave(label, center[1] + radius * 0.45, 36, darken_color(brand.color, 0.22))
    fill_shape(label, create_circle(center, radius * 1.07), brand.accent_color)
    fill_shape(label, create_circle(center, radius), CREAM)


def _draw_hills(label: Image.Image, brand: Brand, center: Point, radius: float) -> None:
    fill_shape(label, create_circle(center, radius * 1.05), brand.accent_color)
    _fill_below_wave(label, center[1] + radius * 0.3, -50, lighten_color(brand.color, 0.45))
    _fill_below_wave(label, center[1] + radius * 0.65, 36, brand.color)


def _draw_arch(label: Image.Image, brand: Brand, center: Point, radius: float) -> None:
    x, y = center
    bottom = label.height * 0.78
    layers = ((1.3, lighten_color(brand.color, 0.25)), (1.17, brand.accent_color), (1.04, CREAM))
    for scale, color in layers:
        extent = radius * scale
        arc_y = y + radius * 0.18
        arc = trace_arc((x - extent, arc_y - extent, x + extent, arc_y + extent), 180, 360)
        fill_shape(label, create_polygon(*arc, (x + extent, bottom), (x - extent, bottom)), color)


def _draw_rays(label: Image.Image, brand: Brand, center: Point, radius: float) -> None:
    x, y = center
    extent = max(label.size) * 0.8
    ray_ends = trace_arc((x - extent, y - extent, x + extent, y + extent), 0, 360)
    for start, end in zip(ray_ends[:-1:4], ray_ends[2::4], strict=True):
        fill_shape(label, create_polygon(center, start, end), lighten_color(brand.color, 0.1))
    fill_shape(label, create_circle(center, radius * 1.03), lighten_color(brand.accent_color, 0.6))


def _draw_dots(label: Image.Image, brand: Brand, center: Point, radius: float) -> None:
    dot = create_circle((7, 7), 7)
    dot_color = lighten_color(brand.color, 0.16)
    for row_index, y in enumerate(range(0, label.height, 30)):
        for x in range(row_index % 2 * 24, label.width, 48):
            label.paste(dot_color, (x, y), dot.mask)
    _fill_below_wave(label, label.height * 0.78, 0, darken_color(brand.color, 0.2))
    frame = (center[0] - radius, center[1] - radius, center[0] + radius, center[1] + radius)
    frame_color = lighten_color(brand.accent_color, 0.5)
    fill_shape(label, create_rounded_box(frame, radius * 0.5), frame_color)


def _draw_stripes(label: Image.Image, brand: Brand, center: Point, radius: float) -> None:
    stripe_count = 9
    stripe_width = label.width / stripe_count
    for index in range(stripe_count):
        stripe = (index * stripe_width, center[1] - 20, (index + 1) * stripe_width, label.height)
        color = lighten_color(brand.color, 0.55 if index % 2 else 0)
        fill_shape(label, create_rounded_box(stripe, stripe_width / 2), color)
    _fill_below_wave(label, label.height * 0.78, 0, brand.color)
    fill_shape(label, create_circle(center, radius * 1.08), CREAM)
    fill_shape(label, create_circle(center, radius), lighten_color(brand.accent_color, 0.3))


PATTERN_PAINTERS: dict[LabelPattern, Callable[[Image.Image, Brand, Point, float], None]] = {
    "medallion": _draw_medallion,
    "hills": _draw_hills,
    "arch": _draw_arch,
    "rays": _draw_rays,
    "dots": _draw_dots,
    "stripes": _draw_stripes,
}


def render_label_background(
    brand: Brand, size: tuple[int, int], center: Point, radius: float
) -> Image.Image:
    """Render the brand's pattern, with a frame of `radius` for the mascot at `center`."""
    label = Image.new("RGB", size, CREAM if brand.pattern in LIGHT_PATTERNS else brand.color)
    PATTERN_PAINTERS[brand.pattern](label, brand, center, radius)
    return label
