"""The image that a customer scans, laid out like the KHQR card of a bank app.

Its text is Latin only, because Pillow needs a system library to shape Khmer. The app sends a
caption in the shop's language with it.
"""

from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from io import BytesIO

import segno
from PIL import Image, ImageDraw

from mouy.core.clock import CAMBODIA_TIMEZONE
from mouy.core.money import Currency, format_amount

CARD_WIDTH = 720
CARD_HEIGHT = 1080
HEADER_HEIGHT = 104
TEXT_WIDTH = 640
QR_CENTER_Y = 612
MAX_QR_SIZE = 680
HEADER_COLOR = "#E1232E"
MUTED_COLOR = "#4B5563"


@dataclass(frozen=True)
class PaymentCard:
    payload: str
    payee_name: str
    amount: Decimal
    currency: Currency
    order_number: int
    expires_at: datetime | None


def render_card(card: PaymentCard) -> bytes:
    image = Image.new("RGB", (CARD_WIDTH, CARD_HEIGHT), "white")
    qr_image = render_qr_code(card.payload, MAX_QR_SIZE)
    image.paste(qr_image, ((CARD_WIDTH - qr_image.width) // 2, QR_CENTER_Y - qr_image.height // 2))

    draw = ImageDraw.Draw(image)
    draw.rectangle((0, 0, CARD_WIDTH, HEADER_HEIGHT), fill=HEADER_COLOR)
    _draw_text(draw, "KHQR", y=HEADER_HEIGHT // 2, size=52, color="white", is_bold=True)
    if card.payee_name.isascii() and card.payee_name.isprintable():
        _draw_text(draw, card.payee_name, y=160, size=36)
    amount_text = format_amount(card.amount, card.currency).strip("$៛")
    _draw_text(draw, f"{amount_text} {card.currency}", y=232, size=72, is_bold=True)
    _draw_text(draw, f"Order #{card.order_number}", y=974, size=36)
    _draw_text(draw, _format_footer(card.expires_at), y=1026, size=30, color=MUTED_COLOR)

    output = BytesIO()
    image.save(output, "PNG", compress_level=1)
    return output.getvalue()


def render_qr_code(text: str, max_size: int) -> Image.Image:
    """Draw `text` with its quiet zone, at the largest whole module size that fits `max_size`."""
    qr_code = segno.make_qr(text, error="M", encoding="utf-8")
    module_count, _ = qr_code.symbol_size()
    output = BytesIO()
    qr_code.save(output, kind="png", scale=max_size // module_count)
    return Image.open(output)


def _format_footer(expires_at: datetime | None) -> str:
    if expires_at is None:
        return "Enter the amount in your bank app"
    return f"Expires {expires_at.astimezone(CAMBODIA_TIMEZONE):%d/%m/%Y %H:%M}"


def _draw_text(
    draw: ImageDraw.ImageDraw,
    text: str,
    *,
    y: int,
    size: int,
    color: str = "black",
    is_bold: bool = False,
) -> None:
    scale = min(1, TEXT_WIDTH / draw.textlength(text, font_size=size))
    draw.text(
        (CARD_WIDTH // 2, y),
        text,
        fill=color,
        anchor="mm",
        font_size=size * scale,
        stroke_width=1 if is_bold else 0,
    )
