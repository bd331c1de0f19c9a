"""Toys on their backing cards. Coordinates are pixels on the 800 by 800 canvas."""

from PIL import Image

from dev.sample_data.drawing.assets import draw_centered_text, draw_emoji
from dev.sample_data.drawing.colors import CREAM, INK, WHITE, darken_color, lighten_color
from dev.sample_data.drawing.lighting import blur_shape, draw_beveled_shape, draw_drop_shadow
from dev.sample_data.drawing.shapes import (
    Point,
    Shape,
    create_circle,
    create_ellipse,
    create_polygon,
    create_rounded_box,
    create_stroke,
    fill_shape,
    interpolate_points,
    merge_shapes,
    trace_curve,
)
from dev.sample_data.products.definitions import PackDesign
from dev.sample_data.products.pictures.front_label import draw_wordmark


def _draw_backing_card(image: Image.Image, design: PackDesign) -> None:
    brand = design.brand
    card = create_rounded_box((195, 126, 605, 664), 30)
    draw_drop_shadow(image, card, 10)
    draw_beveled_shape(image, card, brand.color, 2)
    fill_shape(image, create_rounded_box((362, 146, 438, 164), 9), brand.background_color)
    draw_wordmark(image, brand, (400, 212), WHITE, max_width=290)
    panel = create_rounded_box((217, 260, 583, 596), 22)
    fill_shape(image, panel, lighten_color(brand.accent_color, 0.45))
    fill_shape(image, create_circle((400, 428), 154), CREAM)
    draw_centered_text(image, design.caption.upper(), (400, 629), WHITE, size=25, max_width=340)


def _draw_toy_part(image: Image.Image, shape: Shape, color: str, depth: int) -> None:
    draw_drop_shadow(image, shape, min(depth, 10))
    draw_beveled_shape(image, shape, color, depth)


def draw_ball(image: Image.Image, design: PackDesign) -> None:
    _draw_backing_card(image, design)
    _draw_toy_part(image, create_circle((400, 426), 130), design.flavor.color, 32)
    for seam in (
        trace_curve((340, 316), (408, 436), (286, 478)),
        trace_curve((514, 374), (392, 416), (460, 536)),
    ):
        draw_beveled_shape(image, create_stroke(*seam, width=11), WHITE, 2)
    fill_shape(image, blur_shape(create_ellipse((316, 338, 396, 392)), 16, 0.4), WHITE)


def draw_bone(image: Image.Image, design: PackDesign) -> None:
    _draw_backing_card(image, design)
    knob_centers = ((256, 462), (296, 532), (504, 320), (544, 390))
    bone = merge_shapes(
        create_stroke((290, 489), (510, 363), width=88),
        *(create_circle(center, 52) for center in knob_centers),
    )
    _draw_toy_part(image, bone, design.flavor.color, 14)
    for index in range(5):
        x, y = interpolate_points((340, 460), (460, 391), index / 4)
        for center in ((x - 9, y - 15), (x + 9, y + 15)):
            _draw_toy_part(
                image, create_circle(center, 7), lighten_color(design.flavor.color, 0.4), 2
            )


def draw_rope(image: Image.Image, design: PackDesign) -> None:
    _draw_backing_card(image, design)
    colors = (design.flavor.color, WHITE, darken_color(design.flavor.color, 0.2))
    left_knot, right_knot = (278, 496), (522, 366)
    path = trace_curve(left_knot, (380, 396), right_knot)
    draw_drop_shadow(image, create_stroke(*path, width=60), 10)
    for index, (x, y) in enumerate(path[::4]):
        strand = create_stroke((x, y - 22), (x + 2, y + 22), width=27)
        draw_beveled_shape(image, strand, colors[index % 3], 5)
    for (x, y), direction in ((left_knot, -1), (right_knot, 1)):
        tassel_offsets = trace_curve((44, -88), (112, -66), (100, 8))[::4]
        for index, (x_offset, y_offset) in enumerate(tassel_offsets):
            tip = (x + direction * x_offset, y + direction * y_offset)
            _draw_toy_part(image, create_stroke((x, y), tip, width=11), colors[index % 3], 2)
        for index, (offset, extent) in enumerate(((-30, 20), (30, 20), (-11, 34), (11, 34))):
            start = (x + offset - extent / 2, y - offset / 2 - extent)
            end = (x + offset + extent / 2, y - offset / 2 + extent)
            _draw_toy_part(image, create_stroke(start, end, width=32), colors[index % 3], 5)


def _draw_feather(image: Image.Image, base: Point, tip: Point, color: str) -> None:
    x, y = interpolate_points(base, tip, 0.62)
    normal_x, normal_y = (tip[1] - base[1]) * 0.32, (base[0] - tip[0]) * 0.32
    vane = create_polygon(
        *trace_curve(base, (x + normal_x, y + normal_y), tip),
        *trace_curve(tip, (x - normal_x, y - normal_y), base),
    )
    _draw_toy_part(image, vane, color, 6)
    shaft = create_stroke(base, interpolate_points(base, tip, 0.85), width=3)
    fill_shape(image, shaft, lighten_color(color, 0.6))


def draw_wand(image: Image.Image, design: PackDesign) -> None:
    _draw_backing_card(image, design)
    color = design.flavor.color
    rod_tip, bell_center = (376, 292), (466, 392)
    fill_shape(image, create_stroke(*trace_curve(rod_tip, (476, 260), bell_center), width=3), INK)
    _draw_toy_part(image, create_stroke((256, 566), rod_tip, width=14), "#d9a566", 3)
    _draw_toy_part(image, create_stroke((256, 566), (290, 488), width=28), color, 6)
    _draw_feather(image, bell_center, (378, 548), lighten_color(color, 0.4))
    _draw_feather(image, bell_center, (562, 540), design.brand.color)
    _draw_feather(image, bell_center, (470, 584), color)
    _draw_toy_part(image, create_circle(bell_center, 21), "#f5c542", 6)


def draw_plush(image: Image.Image, design: PackDesign) -> None:
    _draw_backing_card(image, design)
    fill_shape(image, blur_shape(create_ellipse((300, 532, 500, 566)), 10, 0.25), INK)
    draw_emoji(image, design.flavor.main_emoji, (400, 424), 270)
