from io import BytesIO

from PIL import Image, ImageOps

from mouy.media.errors import ImageTooLargeError, UnsupportedMediaError
from mouy.media.schemas import PreparedMedia

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP", "GIF")
MAX_PIXEL_COUNT = 25_000_000
# Telegram refuses a photo whose width and height add up to more than 10,000.
MAX_STORED_SIZE = (4096, 4096)
THUMBNAIL_SIZE = (480, 480)
THUMBNAIL_CONTENT_TYPE = "image/webp"


def prepare_image(content: bytes) -> PreparedMedia:
    """Re-encode `content` upright and without its metadata, which can hold a location."""
    image = _decode_image(content)
    image.info = {"icc_profile": image.info.get("icc_profile")}
    image_format = "PNG" if image.mode == "RGBA" else "JPEG"
    encoded = _encode_image(image, image_format, quality=85)
    width, height = image.size
    image.thumbnail(THUMBNAIL_SIZE)
    return PreparedMedia(
        kind="image",
        content_type=f"image/{image_format.lower()}",
        content=encoded,
        thumbnail=_encode_image(image, "WEBP", quality=75, method=1),
        width=width,
        height=height,
    )


def _decode_image(content: bytes) -> Image.Image:
    try:
        image: Image.Image = Image.open(BytesIO(content), formats=ACCEPTED_FORMATS)
        if image.width * image.height > MAX_PIXEL_COUNT:
            raise Image.DecompressionBombError
        ImageOps.exif_transpose(image, in_place=True)
        mode = "RGBA" if image.has_transparency_data else "RGB"
        if image.mode != mode:
            image = image.convert(mode)
            image.info.clear()
        image.thumbnail(MAX_STORED_SIZE)
    except Image.DecompressionBombError as error:
        raise ImageTooLargeError(f"image exceeds {MAX_PIXEL_COUNT} pixels") from error
    except (OSError, SyntaxError, ValueError) as error:
        raise UnsupportedMediaError("file is not a readable image") from error
    return image


def _encode_image(image: Image.Image, image_format: str, **options: int) -> bytes:
    output = BytesIO()
    image.save(output, image_format, icc_profile=image.info["icc_profile"], **options)
    return output.getvalue()
