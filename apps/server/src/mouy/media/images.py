from contextlib import suppress
from io import BytesIO
from tempfile import TemporaryFile

from PIL import Image, ImageOps

from mouy.media.errors import ImageTooLargeError, UnsupportedMediaError
from mouy.media.schemas import PreparedMedia

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP", "GIF")
MAX_PIXEL_COUNT = 25_000_000
# Telegram refuses a photo whose width and height add up to more than 10,000.
MAX_STORED_SIDE = 4096
# The app's own setting. A higher one would enlarge its photos without improving them.
JPEG_QUALITY = 80
MAX_THUMBNAIL_SIDE = 480
THUMBNAIL_CONTENT_TYPE = "image/webp"


def prepare_image(content: bytes) -> PreparedMedia:
    """Re-encode `content` upright and without its metadata, which can hold a location."""
    image = _decode_image(content)
    # Damaged EXIF data raises many exception types, and the pixels are still usable.
    with suppress(Exception):
        ImageOps.exif_transpose(image, in_place=True)
    icc_profile = image.info.get("icc_profile") if image.mode in ("RGB", "RGBA") else None
    image = _reduce_image(_convert_to_stored_mode(image), MAX_STORED_SIDE)
    image.info = {"icc_profile": icc_profile}
    image_format = "PNG" if image.mode == "RGBA" else "JPEG"
    thumbnail = _reduce_image(image, MAX_THUMBNAIL_SIDE)
    return PreparedMedia(
        kind="image",
        content_type=f"image/{image_format.lower()}",
        content=_encode_image(image, image_format, quality=JPEG_QUALITY),
        thumbnail=_encode_image(thumbnail, "WEBP", quality=75, method=1),
        width=image.width,
        height=image.height,
    )


def _decode_image(content: bytes) -> Image.Image:
    try:
        image = Image.open(BytesIO(content), formats=ACCEPTED_FORMATS)
        if image.width * image.height > MAX_PIXEL_COUNT:
            raise Image.DecompressionBombError
        image.load()
    except Image.DecompressionBombError as error:
        raise ImageTooLargeError(f"image exceeds {MAX_PIXEL_COUNT} pixels") from error
    # Pillow's decoders have no common exception type for a damaged file.
    except Exception as error:
        raise UnsupportedMediaError("file is not a readable image") from error
    return image


def _convert_to_stored_mode(image: Image.Image) -> Image.Image:
    """Return a copy in RGBA if any pixel is transparent, and otherwise in RGB."""
    if image.mode == "I;16":
        # `convert` would clip 16-bit values instead of scaling them.
        image = image.point(lambda value: value / 256)
    if image.has_transparency_data:
        image = image.convert("RGBA")
        # Screenshots have an alpha band that is fully opaque.
        if image.getchannel("A").getextrema() != (255, 255):
            return image
    return image.convert("RGB")


def _reduce_image(image: Image.Image, max_side: int) -> Image.Image:
    """Unlike `Image.thumbnail`, never round the short side of a narrow image down to 0."""
    scale = max_side / max(image.size)
    if scale >= 1:
        return image
    width, height = (max(1, round(side * scale)) for side in image.size)
    return image.resize((width, height), reducing_gap=2)


def _encode_image(image: Image.Image, image_format: str, **options: int) -> bytes:
    # Pillow releases the GIL while it encodes to a file, but not while it encodes to memory.
    with TemporaryFile() as output:
        image.save(output, image_format, icc_profile=image.info["icc_profile"], **options)
        output.seek(0)
        return output.read()
