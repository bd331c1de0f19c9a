"""Shading and shadows for shapes, with the light source at the top left."""

from functools import cache

from PIL import Image, ImageChops, ImageFilter, ImageOps

from dev.sample_data.drawing.colors import INK, WHITE
from dev.sample_data.drawing.shapes import Box, Shape, create_ellipse, fill_shape

# Opacities from 0 to 255, sampled at equal intervals from the left edge to the right edge.
CYLINDER_HIGHLIGHT_OPACITIES = bytes([0, 8, 48, 40, 18, 6, 0, 0, 0, 0, 0, 0, 0, 0, 0, 10])
CYLINDER_SHADE_OPACITIES = bytes([62, 16, 0, 0, 0, 0, 0, 0, 0, 2, 6, 12, 22, 36, 56, 84])


def _scale_opacity(mask: Image.Image, factor: float) -> Image.Image:
    return mask.point([min(255, round(value * factor)) for value in range(256)])


@cache
def blur_shape(shape: Shape, radius: int, opacity: float) -> Shape:
    padding = radius * 3
    mask = ImageOps.expand(shape.mask, padding).filter(ImageFilter.GaussianBlur(radius))
    return Shape(_scale_opacity(mask, opacity), shape.left - padding, shape.top - padding)


def _clip_mask(mask: Image.Image, shape: Shape) -> Shape:
    return Shape(ImageChops.multiply(mask, shape.mask), shape.left, shape.top)


@cache
def _create_gradient(shape: Shape, opacities: bytes) -> Shape:
    samples = Image.frombytes("L", (len(opacities), 1), opacities)
    return _clip_mask(samples.resize(shape.mask.size, Image.Resampling.BICUBIC), shape)


@cache
def _create_bevel(shape: Shape, depth: int) -> tuple[Shape, Shape]:
    """Return (highlight, shade): the slope of the blurred mask along the light direction."""
    height_map = blur_shape(shape, depth, 1)

    def crop_height_map(offset: int) -> Image.Image:
        start = shape.left - height_map.left + offset
        return height_map.mask.crop(
            (start, start, start + shape.mask.width, start + shape.mask.height)
        )

    highlight = ImageChops.subtract(crop_height_map(0), crop_height_map(-depth))
    shade = ImageChops.invert(crop_height_map(depth // 2))
    return (
        _clip_mask(_scale_opacity(highlight, 0.75), shape),
        _clip_mask(_scale_opacity(shade, 0.45), shape),
    )


def draw_cylinder(image: Image.Image, shape: Shape, fill: str | Image.Image) -> None:
    """Fill `shape` and shade it as an upright cylinder."""
    fill_shape(image, shape, fill)
    fill_shape(image, _create_gradient(shape, CYLINDER_HIGHLIGHT_OPACITIES), WHITE)
    fill_shape(image, _create_gradient(shape, CYLINDER_SHADE_OPACITIES), INK)


def draw_beveled_shape(
    image: Image.Image, shape: Shape, fill: str | Image.Image, depth: int
) -> None:
    """Fill `shape` and round off its edges over about `depth` pixels."""
    highlight, shade = _create_bevel(shape, depth)
    fill_shape(image, shape, fill)
    fill_shape(image, highlight, WHITE)
    fill_shape(image, shade, INK)


def draw_drop_shadow(image: Image.Image, shape: Shape, distance: int) -> None:
    shadow = blur_shape(shape, distance, 0.25)
    fill_shape(image, Shape(shadow.mask, shadow.left + distance // 2, shadow.top + distance), INK)


def draw_ground_shadow(image: Image.Image, footprint: Box) -> None:
    """Draw a contact shadow in the ellipse `footprint`, and a softer cast shadow around it."""
    left, top, right, bottom = footprint
    cast_shadow = create_ellipse((left - 10, top - 6, right + 44, bottom + 6))
    fill_shape(image, blur_shape(cast_shadow, 12, 0.16), INK)
    fill_shape(image, blur_shape(create_ellipse(footprint), 5, 0.3), INK)
