"""Anti-aliased shapes. The constructors are cached, because many pictures repeat a shape."""

import math
from dataclasses import dataclass
from functools import cache
from itertools import pairwise

from PIL import Image, ImageDraw

Point = tuple[float, float]
Points = tuple[Point, ...]
Box = tuple[float, float, float, float]

# Pillow does not anti-alias polygons, so masks are drawn at this scale and then reduced.
SUPERSAMPLING_FACTOR = 4
CURVE_SEGMENT_COUNT = 48


@dataclass(frozen=True, eq=False)
class Shape:
    """A coverage mask and the position of its top left corner. Hashed by identity."""

    mask: Image.Image
    left: int
    top: int


def trace_arc(box: Box, start_degrees: float, end_degrees: float) -> Points:
    """Return points on the ellipse inside `box`. Angles run clockwise from the positive x axis."""
    left, top, right, bottom = box
    step_degrees = (end_degrees - start_degrees) / CURVE_SEGMENT_COUNT
    points = []
    for index in range(CURVE_SEGMENT_COUNT + 1):
        angle = math.radians(start_degrees + step_degrees * index)
        x = left + (right - left) * (1 + math.cos(angle)) / 2
        y = top + (bottom - top) * (1 + math.sin(angle)) / 2
        points.append((x, y))
    return tuple(points)


def interpolate_points(start: Point, end: Point, ratio: float) -> Point:
    return start[0] + (end[0] - start[0]) * ratio, start[1] + (end[1] - start[1]) * ratio


def trace_curve(start: Point, control: Point, end: Point) -> Points:
    """Return points on a quadratic Bézier curve."""
    ratios = (index / CURVE_SEGMENT_COUNT for index in range(CURVE_SEGMENT_COUNT + 1))
    return tuple(
        interpolate_points(
            interpolate_points(start, control, ratio),
            interpolate_points(control, end, ratio),
            ratio,
        )
        for ratio in ratios
    )


def _rasterize_points(points: Points, stroke_width: int) -> Shape:
    """Rasterize a polyline with round joints, or a filled polygon when `stroke_width=0`."""
    left = math.floor(min(x for x, _ in points) - stroke_width / 2)
    top = math.floor(min(y for _, y in points) - stroke_width / 2)
    right = math.ceil(max(x for x, _ in points) + stroke_width / 2)
    bottom = math.ceil(max(y for _, y in points) + stroke_width / 2)
    scale = SUPERSAMPLING_FACTOR
    mask = Image.new("L", ((right - left) * scale, (bottom - top) * scale))
    scaled_points = [((x - left) * scale, (y - top) * scale) for x, y in points]
    context = ImageDraw.Draw(mask)
    if stroke_width:
        context.line(scaled_points, fill=255, width=stroke_width * scale)
        for point in scaled_points:
            context.circle(point, stroke_width * scale / 2 - 0.5, fill=255)
    else:
        context.polygon(scaled_points, fill=255)
    return Shape(mask.reduce(scale), left, top)


@cache
def create_polygon(*points: Point) -> Shape:
    return _rasterize_points(points, stroke_width=0)


@cache
def create_stroke(*points: Point, width: int) -> Shape:
    return _rasterize_points(points, stroke_width=width)


@cache
def create_ellipse(box: Box) -> Shape:
    return create_polygon(*trace_arc(box, 0, 180), *trace_arc(box, 180, 360))


def create_circle(center: Point, radius: float) -> Shape:
    x, y = center
    return create_ellipse((x - radius, y - radius, x + radius, y + radius))


@cache
def create_rounded_box(box: Box, radius: float) -> Shape:
    left, top, right, bottom = box
    diameter = radius * 2
    return create_polygon(
        *trace_arc((left, top, left + diameter, top + diameter), 180, 270),
        *trace_arc((right - diameter, top, right, top + diameter), 270, 360),
        *trace_arc((right - diameter, bottom - diameter, right, bottom), 0, 90),
        *trace_arc((left, bottom - diameter, left + diameter, bottom), 90, 180),
    )


@cache
def create_cylinder_side(box: Box, rim_radius: float) -> Shape:
    """Return `box` with its top and bottom edges curved down by `rim_radius`."""
    left, top, right, bottom = box
    return create_polygon(
        *trace_arc((left, top - rim_radius, right, top + rim_radius), 180, 0),
        *trace_arc((left, bottom - rim_radius, right, bottom + rim_radius), 0, 180),
    )


@cache
def merge_shapes(*shapes: Shape) -> Shape:
    left = min(shape.left for shape in shapes)
    top = min(shape.top for shape in shapes)
    right = max(shape.left + shape.mask.width for shape in shapes)
    bottom = max(shape.top + shape.mask.height for shape in shapes)
    mask = Image.new("L", (right - left, bottom - top))
    for shape in shapes:
        mask.paste(255, (shape.left - left, shape.top - top), shape.mask)
    return Shape(mask, left, top)


def fill_shape(image: Image.Image, shape: Shape, fill: str | Image.Image) -> None:
    """Fill `shape` with a color, or with a texture of the same size as its mask."""
    image.paste(fill, (shape.left, shape.top), shape.mask)


def project_onto_cylinder(texture: Image.Image, rim_radius: int) -> Image.Image:
    """Curve `texture` to fill a `create_cylinder_side` shape with the same `rim_radius`."""
    width, height = texture.size
    output_height = height + rim_radius
    offsets = {round(x): y for x, y in trace_arc((0, -rim_radius, width, rim_radius), 180, 0)}
    # The inset keeps the shape's anti-aliased edges inside the texture.
    top, bottom = 2, output_height - 2
    mesh = []
    for (left, left_offset), (right, right_offset) in pairwise(offsets.items()):
        left_edge = (left, top - left_offset, left, bottom - left_offset)
        right_edge = (right, bottom - right_offset, right, top - right_offset)
        mesh.append(((left, 0, right, output_height), left_edge + right_edge))
    output_size = (width, output_height)
    return texture.transform(output_size, Image.Transform.MESH, mesh, Image.Resampling.BILINEAR)
