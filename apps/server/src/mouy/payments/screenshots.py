from contextlib import suppress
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
    for text in texts:
        with suppress(KhqrFormatError):
            read_payee(text)
            if has_amount(text):
                raise KhqrNotStaticError("KHQR code in the image has a fixed amount")
            return text
    raise QrNotKhqrError("QR code in the image is not a KHQR code")


def decode_qr_codes(image_content: bytes) -> list[str]:
    image = Image.open(BytesIO(image_content)).convert("LA")
    # A code exported with a transparent background would otherwise be black on black.
    opaque_image = Image.new("L", image.size, "white")
    opaque_image.paste(image, mask=image)
    barcodes = zxingcpp.read_barcodes(opaque_image, formats=QR_FORMATS)
    # `barcode.text` guesses the encoding, but KHQR is always UTF-8.
    return [barcode.bytes.decode(errors="replace") for barcode in barcodes]
