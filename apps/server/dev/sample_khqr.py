"""KHQR codes of invented accounts, for tests, benchmarks and the demo shop."""

from io import BytesIO

from PIL import Image, ImageDraw

from mouy.payments.card import render_qr_code
from mouy.payments.codec import serialize_fields, serialize_payload


def build_static_payload(currency_code: str, account_tag: str = "29") -> str:
    account = {"00": "testkhppxxx@test", "01": "000111222", "02": "Test Bank"}
    return serialize_payload(
        {
            "00": "01",
            "01": "11",
            account_tag: serialize_fields(account),
            "52": "5999",
            "53": currency_code,
            "58": "KH",
            "59": "EXAMPLE SELLER",
            "60": "Phnom Penh",
        }
    )


STATIC_USD_PAYLOAD = build_static_payload("840")
STATIC_KHR_PAYLOAD = build_static_payload("116")
MERCHANT_USD_PAYLOAD = build_static_payload("840", account_tag="30")


def create_screenshot(*qr_texts: str) -> bytes:
    """Draw a bank app's screen as the phone uploads it: logo over the code, resized, JPEG."""
    image = Image.new("RGB", (1080, 2400), "#0B3A53")
    for index, text in enumerate(qr_texts):
        qr_image = render_qr_code(text, 700)
        center_y = 700 + index * 900
        image.paste(qr_image, (540 - qr_image.width // 2, center_y - qr_image.height // 2))
        ImageDraw.Draw(image).circle((540, center_y), 44, fill="#E1232E", outline="white", width=6)
    output = BytesIO()
    image.resize((720, 1600)).save(output, "JPEG", quality=80)
    return output.getvalue()
