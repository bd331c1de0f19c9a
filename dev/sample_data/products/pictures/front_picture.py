"""The main picture of a product: its pack on the brand's background color."""

from collections.abc import Callable

from PIL import Image

from dev.sample_data.products.definitions import Pack, PackDesign
from dev.sample_data.products.pictures import packs, toys
from dev.sample_data.products.pictures.canvas import create_canvas

PACK_PAINTERS: dict[Pack, Callable[[Image.Image, PackDesign], None]] = {
    "bag": packs.draw_bag,
    "can": packs.draw_can,
    "pouch": packs.draw_pouch,
    "jar": packs.draw_jar,
    "bottle": packs.draw_bottle,
    "box": packs.draw_box,
    "ball": toys.draw_ball,
    "rope": toys.draw_rope,
    "bone": toys.draw_bone,
    "wand": toys.draw_wand,
    "plush": toys.draw_plush,
}


def render_front_picture(design: PackDesign) -> Image.Image:
    image = create_canvas(design.brand)
    PACK_PAINTERS[design.pack](image, design)
    return image
