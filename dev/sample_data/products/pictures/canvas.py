"""The square canvas of a product picture.

Packs stay between y=100 and y=700, so that a centered 4:3 crop keeps all of the pack.
"""

from PIL import Image

from dev.sample_data.products.definitions import Brand

CANVAS_SIZE = 800


def create_canvas(brand: Brand) -> Image.Image:
    return Image.new("RGB", (CANVAS_SIZE, CANVAS_SIZE), brand.background_color)
