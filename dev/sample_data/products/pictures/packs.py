"""Containers. Coordinates are pixels on the 800 by 800 canvas."""

from PIL import Image

from dev.sample_data.drawing.assets import draw_emoji
from dev.sample_data.drawing.colors import INK, WHITE, darken_color, lighten_color
from dev.sample_data.drawing.lighting import (
    blur_shape,
    draw_beveled_shape,
    draw_cylinder,
    draw_drop_shadow,
    draw_ground_shadow,
)
from dev.sample_data.drawing.shapes import (
    Points,
    create_cylinder_side,
    create_ellipse,
    create_polygon,
    create_rounded_box,
    create_stroke,
    fill_shape,
    merge_shapes,
    project_onto_cylinder,
    trace_arc,
    trace_curve,
)
from dev.sample_data.products.definitions import PackDesign
from dev.sample_data.products.pictures.canvas import CANVAS_SIZE
from dev.sample_data.products.pictures.front_label import render_front_label

METAL_COLOR = "#d5dae1"
KIBBLE_COLOR = "#b9763c"


def _mirror_outline(left_half: Points) -> Points:
    return (*left_half, *((CANVAS_SIZE - x, y) for x, y in reversed(left_half)))


BAG_OUTLINE = _mirror_outline(
    (
        *trace_curve((226, 128), (218, 128), (218, 136)),
        *trace_curve((219, 162), (228, 180), (222, 220)),
        *trace_curve((222, 220), (194, 440), (200, 636)),
        *trace_curve((200, 636), (200, 662), (232, 664)),
        *trace_curve((232, 664), (310, 669), (400, 669)),
    )
)
POUCH_OUTLINE = _mirror_outline(
    (
        *trace_curve((232, 150), (210, 150), (210, 172)),
        (210, 178),
        (220, 184),
        *trace_curve((210, 190), (208, 470), (236, 640)),
        *trace_curve((236, 640), (240, 668), (400, 668)),
    )
)


def _draw_crease(image: Image.Image, points: Points, width: int) -> None:
    highlight_points = ((x, y + width) for x, y in points)
    blur_radius = width // 2
    fill_shape(image, blur_shape(create_stroke(*points, width=width), blur_radius, 0.18), INK)
    highlight = create_stroke(*highlight_points, width=width)
    fill_shape(image, blur_shape(highlight, blur_radius, 0.16), WHITE)


def _draw_food_pieces(image: Image.Image, left: int, corner_radius: int) -> None:
    for x_offset, top in ((22, 622), (0, 646), (40, 648), (92, 642)):
        box = (left + x_offset, top, left + x_offset + 36, top + 30)
        piece = create_rounded_box(box, corner_radius)
        draw_drop_shadow(image, piece, 3)
        draw_beveled_shape(image, piece, KIBBLE_COLOR, 5)


def _draw_wrapped_label(
    image: Image.Image, design: PackDesign, box: tuple[int, int, int, int], rim_radius: int
) -> None:
    left, top, right, bottom = box
    label = render_front_label(design, (right - left, bottom - top))
    texture = project_onto_cylinder(label, rim_radius)
    draw_cylinder(image, create_cylinder_side(box, rim_radius), texture)


def draw_bag(image: Image.Image, design: PackDesign) -> None:
    body = create_polygon(*BAG_OUTLINE)
    draw_ground_shadow(image, (190, 646, 610, 678))
    draw_beveled_shape(image, body, render_front_label(design, body.mask.size, top_margin=44), 20)
    for y in (136, 143, 150, 157):
        _draw_crease(image, ((222, y), (578, y)), 2)
    _draw_crease(image, trace_curve((236, 170), (400, 182), (564, 170)), 8)
    _draw_crease(image, trace_curve((228, 190), (236, 420), (214, 640)), 6)
    _draw_crease(image, trace_curve((572, 190), (564, 420), (586, 640)), 6)
    _draw_food_pieces(image, left=572, corner_radius=15)


def draw_pouch(image: Image.Image, design: PackDesign) -> None:
    body = create_polygon(*POUCH_OUTLINE)
    draw_ground_shadow(image, (230, 642, 570, 676))
    draw_beveled_shape(image, body, render_front_label(design, body.mask.size, top_margin=56), 14)
    fill_shape(
        image, create_rounded_box((368, 163, 432, 181), 9), darken_color(design.brand.color, 0.2)
    )
    fill_shape(image, create_rounded_box((370, 166, 430, 180), 7), design.brand.background_color)
    for y in (196, 204):
        _draw_crease(image, ((214, y), (586, y)), 3)
    _draw_crease(image, trace_curve((250, 636), (400, 666), (550, 636)), 4)


def draw_can(image: Image.Image, design: PackDesign) -> None:
    draw_ground_shadow(image, (190, 564, 612, 656))
    draw_cylinder(image, create_cylinder_side((191, 590, 609, 606), 42), METAL_COLOR)
    _draw_wrapped_label(image, design, (195, 232, 605, 592), 42)
    draw_cylinder(image, create_cylinder_side((190, 220, 610, 234), 42), METAL_COLOR)
    groove_color = darken_color(METAL_COLOR, 0.24)
    fill_shape(image, create_ellipse((190, 177, 610, 264)), lighten_color(METAL_COLOR, 0.6))
    fill_shape(image, create_ellipse((201, 183, 599, 257)), groove_color)
    draw_cylinder(image, create_ellipse((206, 191, 594, 257)), METAL_COLOR)
    _draw_crease(image, trace_arc((240, 199, 560, 247), 0, 360), 2)
    pull_tab = create_stroke(*trace_arc((404, 208, 496, 232), 0, 360), width=7)
    draw_drop_shadow(image, pull_tab, 2)
    draw_beveled_shape(image, pull_tab, WHITE, 2)
    draw_beveled_shape(image, create_ellipse((484, 212, 528, 228)), METAL_COLOR, 2)


def draw_jar(image: Image.Image, design: PackDesign) -> None:
    draw_ground_shadow(image, (216, 610, 584, 674))
    body = merge_shapes(
        create_rounded_box((220, 228, 580, 400), 48), create_cylinder_side((220, 300, 580, 630), 36)
    )
    draw_cylinder(image, body, lighten_color(design.flavor.color, 0.75))
    _draw_wrapped_label(image, design, (220, 274, 580, 606), 30)
    lid = create_cylinder_side((244, 168, 556, 228), 24)
    fill_shape(image, blur_shape(create_cylinder_side((256, 230, 544, 240), 24), 4, 0.4), INK)
    draw_cylinder(image, lid, design.flavor.color)
    for x, y in trace_arc((244, 144, 556, 192), 20, 160)[::2]:
        fill_shape(
            image, blur_shape(create_stroke((x, y + 10), (x, y + 52), width=3), 1, 0.13), INK
        )
    lid_top = create_ellipse((244, 144, 556, 193))
    draw_beveled_shape(image, lid_top, lighten_color(design.flavor.color, 0.25), 2)
    _draw_food_pieces(image, left=560, corner_radius=9)


def draw_bottle(image: Image.Image, design: PackDesign) -> None:
    pump_color = darken_color(design.brand.color, 0.35)
    draw_ground_shadow(image, (274, 650, 526, 678))
    draw_cylinder(image, create_rounded_box((389, 145, 411, 200), 2), METAL_COLOR)
    pump_head = merge_shapes(
        create_rounded_box((362, 126, 440, 158), 12),
        create_stroke(*trace_curve((380, 136), (322, 130), (308, 150)), width=18),
    )
    draw_beveled_shape(image, pump_head, pump_color, 4)
    draw_cylinder(image, create_rounded_box((356, 180, 444, 232), 9), pump_color)
    body = merge_shapes(
        create_rounded_box((270, 222, 530, 500), 84), create_rounded_box((270, 400, 530, 668), 34)
    )
    draw_cylinder(image, body, lighten_color(design.flavor.color, 0.25))
    _draw_wrapped_label(image, design, (270, 304, 530, 624), 12)
    draw_emoji(image, "🫧", (598, 330), 110)
    draw_emoji(image, "🫧", (208, 520), 76)


def draw_box(image: Image.Image, design: PackDesign) -> None:
    draw_ground_shadow(image, (180, 636, 620, 676))
    side = create_polygon((550, 180), (620, 140), (620, 628), (556, 666), (550, 666))
    fill_shape(image, side, darken_color(design.brand.color, 0.38))
    side_band = create_polygon((556, 530), (620, 492), (620, 550), (556, 588))
    fill_shape(image, side_band, darken_color(design.brand.accent_color, 0.25))
    top = create_polygon((186, 180), (260, 140), (620, 140), (556, 180), (556, 184), (186, 184))
    fill_shape(image, top, lighten_color(design.brand.color, 0.3))
    _draw_crease(image, ((228, 159), (584, 159)), 2)
    front = create_rounded_box((186, 180, 556, 666), 2)
    draw_beveled_shape(image, front, render_front_label(design, front.mask.size, top_margin=8), 3)
