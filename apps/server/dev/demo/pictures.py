"""Product pictures, drawn in a 100 × 100 coordinate system."""

from collections.abc import Callable
from io import BytesIO

from PIL import Image, ImageDraw

SCALE = 16
HIGHLIGHT = "#FFFFFF70"
SHADOW = "#00000030"


class Canvas:
    def __init__(self, color: str) -> None:
        self.image = Image.new("RGB", (100 * SCALE, 100 * SCALE), "#FBF7F0")
        self._draw = ImageDraw.Draw(self.image, "RGBA")
        self.draw_box(f"{color}22", 0, 0, 100, 100)

    def draw_box(self, fill: str, *bounds: float, radius: float = 0) -> None:
        self._draw.rounded_rectangle([value * SCALE for value in bounds], radius * SCALE, fill)

    def draw_ellipse(self, fill: str, *bounds: float) -> None:
        self._draw.ellipse([value * SCALE for value in bounds], fill)

    def draw_polygon(self, fill: str, *coordinates: float) -> None:
        self._draw.polygon([value * SCALE for value in coordinates], fill)

    def draw_ring(self, color: str, *bounds: float, width: int) -> None:
        self._draw.ellipse([value * SCALE for value in bounds], None, color, width * SCALE)


def draw_scarf(canvas: Canvas, color: str) -> None:
    canvas.draw_ring(color, 26, 14, 74, 48, width=11)
    for left, bottom in ((35, 74), (51, 82)):
        canvas.draw_box(color, left, 40, left + 14, bottom)
        canvas.draw_box(HIGHLIGHT, left, bottom - 9, left + 14, bottom - 7)
        canvas.draw_box(HIGHLIGHT, left, bottom - 5, left + 14, bottom - 4)
        for offset in range(0, 14, 2):
            canvas.draw_box(color, left + offset + 0.5, bottom, left + offset + 1.3, bottom + 5)


def draw_krama(canvas: Canvas, color: str) -> None:
    canvas.draw_box(color, 20, 18, 80, 78, radius=2)
    for offset in range(4, 60, 8):
        canvas.draw_box(HIGHLIGHT, 20 + offset, 18, 24 + offset, 78)
        canvas.draw_box(HIGHLIGHT, 20, 18 + offset, 80, 22 + offset)
    for left in range(21, 80, 3):
        canvas.draw_box(color, left, 78, left + 1, 84)


def draw_shirt(canvas: Canvas, color: str) -> None:
    canvas.draw_polygon(
        color, 38, 22, 62, 22, 72, 26, 87, 42, 76, 51, 50, 26, 24, 51, 13, 42, 28, 26
    )
    canvas.draw_box(color, 31, 25, 69, 80, radius=2)
    canvas.draw_polygon(SHADOW, 40, 22, 60, 22, 50, 33)
    canvas.draw_box(HIGHLIGHT, 55, 40, 63, 48, radius=1)


def draw_dress(canvas: Canvas, color: str) -> None:
    canvas.draw_polygon(color, 37, 14, 43, 14, 50, 23, 57, 14, 63, 14, 59, 40, 41, 40)
    canvas.draw_polygon(color, 41, 40, 59, 40, 76, 86, 24, 86)
    canvas.draw_box(SHADOW, 41, 38, 59, 42)
    for x, y in ((45, 50), (54, 56), (38, 65), (48, 67), (60, 70), (33, 78), (52, 79), (65, 80)):
        canvas.draw_ellipse(HIGHLIGHT, x - 2, y - 2, x + 2, y + 2)


def draw_bag(canvas: Canvas, color: str) -> None:
    canvas.draw_ring("#5D4024", 35, 13, 65, 55, width=2)
    canvas.draw_ellipse(color, 23, 32, 77, 86)
    for inset in range(4, 26, 5):
        canvas.draw_ring(HIGHLIGHT, 23 + inset, 32 + inset, 77 - inset, 86 - inset, width=1)


def draw_hat(canvas: Canvas, color: str) -> None:
    canvas.draw_ellipse(color, 10, 48, 90, 74)
    canvas.draw_box(color, 32, 27, 68, 62, radius=13)
    canvas.draw_box("#7A3B2E", 32, 49, 68, 56, radius=1)


def draw_bottle(canvas: Canvas, color: str) -> None:
    canvas.draw_box("#3A3A3A", 43, 15, 57, 30, radius=2)
    canvas.draw_box(color, 33, 28, 67, 85, radius=7)
    canvas.draw_box("#FFFFFFDD", 38, 46, 62, 72, radius=2)
    canvas.draw_ellipse(color, 45, 51, 55, 61)
    canvas.draw_box(SHADOW, 42, 65, 58, 67)


SHAPES: dict[str, Callable[[Canvas, str], None]] = {
    "bag": draw_bag,
    "bottle": draw_bottle,
    "dress": draw_dress,
    "hat": draw_hat,
    "krama": draw_krama,
    "scarf": draw_scarf,
    "shirt": draw_shirt,
}


def create_picture(shape: str, color: str) -> bytes:
    canvas = Canvas(color)
    SHAPES[shape](canvas, color)
    output = BytesIO()
    # Pillow draws without antialiasing, so the picture is drawn at twice its final size.
    canvas.image.reduce(2).save(output, "JPEG", quality=92)
    return output.getvalue()
