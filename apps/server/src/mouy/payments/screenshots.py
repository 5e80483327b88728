from io import BytesIO

import zxingcpp
from PIL import Image

from mouy.payments.codec import KhqrFormatError
from mouy.payments.errors import KhqrNotStaticError, QrNotFoundError, QrNotKhqrError
from mouy.payments.payloads import has_amount, read_payee

QR_FORMATS = zxingcpp.BarcodeFormats(zxingcpp.BarcodeFormat.QRCode)


def find_static_payload(image_content: bytes) -> str:
    """Return the static KHQR payload in an image, which may show other QR codes as well."""
    texts = decode_qr_codes(image_content)
    if not texts:
        raise QrNotFoundError("image contains no readable QR code")
    payloads = [text for text in texts if _is_khqr_payload(text)]
    if not payloads:
        raise QrNotKhqrError("QR code in the image is not a KHQR code")
    static_payloads = [payload for payload in payloads if not has_amount(payload)]
    if not static_payloads:
        raise KhqrNotStaticError("KHQR code in the image has a fixed amount")
    return static_payloads[0]


def decode_qr_codes(image_content: bytes) -> list[str]:
    image = Image.open(BytesIO(image_content)).convert("LA")
    # A code exported with a transparent background would otherwise be black on black.
    opaque_image = Image.new("L", image.size, "white")
    opaque_image.paste(image, mask=image)
    barcodes = zxingcpp.read_barcodes(opaque_image, formats=QR_FORMATS)
    # `barcode.text` guesses the encoding, but KHQR is always UTF-8.
    return [barcode.bytes.decode(errors="replace") for barcode in barcodes]


def _is_khqr_payload(text: str) -> bool:
    try:
        read_payee(text)
    except KhqrFormatError:
        return False
    return True
