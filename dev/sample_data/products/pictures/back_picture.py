"""The second picture of a featured product: a close-up of its back label."""

import textwrap

from PIL import Image, ImageDraw

from dev.sample_data.drawing.assets import draw_centered_text, draw_emoji, load_font
from dev.sample_data.drawing.colors import CREAM, INK, WHITE, lighten_color
from dev.sample_data.drawing.lighting import draw_beveled_shape, draw_drop_shadow
from dev.sample_data.drawing.shapes import create_rounded_box, fill_shape
from dev.sample_data.products.definitions import SampleProduct
from dev.sample_data.products.pictures.canvas import create_canvas
from dev.sample_data.products.pictures.front_label import draw_wordmark

TEXT_LEFT = 150
TEXT_WIDTH = 500
LONG_LABEL_CHARACTER_COUNT = 300
AVERAGE_CHARACTER_WIDTH_EM = 0.47


def _draw_heading(image: Image.Image, text: str, top: int, color: str) -> None:
    ImageDraw.Draw(image).text((TEXT_LEFT, top), text, color, load_font("ExtraBold", 18))


def _draw_raw_materials(image: Image.Image, product: SampleProduct) -> None:
    heading = "INGREDIENTS" if product.family.product_type.category.is_edible else "MADE WITH"
    _draw_heading(image, heading, 256, product.family.brand.color)
    text = ", ".join(product.raw_materials) + "."
    font_size = 14 if len(text) > LONG_LABEL_CHARACTER_COUNT else 21
    line_length = int(TEXT_WIDTH / (font_size * AVERAGE_CHARACTER_WIDTH_EM))
    font = load_font("Medium", font_size)
    ImageDraw.Draw(image).text(
        (TEXT_LEFT, 286), textwrap.fill(text, line_length), INK, font, spacing=6
    )


def _draw_analysis(image: Image.Image, product: SampleProduct) -> None:
    brand_color = product.family.brand.color
    _draw_heading(image, "GUARANTEED ANALYSIS", 480, brand_color)
    context = ImageDraw.Draw(image)
    for index, (nutrient, percent) in enumerate(product.analysis.items()):
        row_index, column_index = divmod(index, 2)
        left, top = TEXT_LEFT + column_index * 265, 510 + row_index * 29
        right = left + 235
        context.line((left, top, right, top), lighten_color(brand_color, 0.7))
        context.text((left, top + 5), nutrient.capitalize(), INK, load_font("Medium", 17))
        context.text((right, top + 5), f"{percent}%", INK, load_font("Bold", 17), anchor="ra")


def render_back_picture(product: SampleProduct) -> Image.Image:
    brand = product.family.brand
    image = create_canvas(brand)
    card = create_rounded_box((110, 122, 690, 672), 28)
    draw_drop_shadow(image, card, 8)
    draw_beveled_shape(image, card, brand.color, 3)
    draw_wordmark(image, brand, (400, 164), WHITE, max_width=240)
    draw_centered_text(image, product.name, (400, 210), WHITE, size=22, max_width=TEXT_WIDTH)
    fill_shape(image, create_rounded_box((126, 238, 674, 636), 18), CREAM)
    _draw_raw_materials(image, product)
    if product.analysis:
        _draw_analysis(image, product)
    else:
        draw_emoji(image, product.family.design.mascot_emoji, (400, 515), 180)
    draw_centered_text(image, product.barcode, (400, 653), WHITE, size=16, max_width=TEXT_WIDTH)
    return image
