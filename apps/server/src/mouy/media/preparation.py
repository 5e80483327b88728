"""Detection of a file's type from its bytes, and conversion to the stored form."""

import asyncio
from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress

from mouy.media.audio import prepare_audio
from mouy.media.errors import ImageTooLargeError, UnsupportedMediaError, VoiceTooLongError
from mouy.media.images import prepare_image
from mouy.media.schemas import PreparedMedia

MAX_UPLOAD_BYTES = 10 * 1024 * 1024
# 120 s, and one second of tolerance for the recorder's automatic stop.
MAX_UPLOADED_VOICE_SECONDS = 121
MAX_INBOUND_AUDIO_SECONDS = 3600

# Bounds the memory of decoded images and leaves processor time for requests.
image_executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="images")
# An hour of audio takes many seconds to transcode, and must not delay other shops' photos.
audio_executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="audio")


async def prepare_upload(content: bytes) -> PreparedMedia:
    """Accept a seller's photo or voice note, and refuse anything else."""
    with suppress(UnsupportedMediaError):
        return await _convert_image(content)
    with suppress(UnsupportedMediaError):
        return await _convert_audio(content, MAX_UPLOADED_VOICE_SECONDS)
    raise UnsupportedMediaError("file is neither a JPEG, PNG, WebP or GIF image nor audio")


async def prepare_inbound_media(content: bytes) -> PreparedMedia:
    """Accept any file from a customer. One that cannot be converted is kept for download."""
    with suppress(UnsupportedMediaError, ImageTooLargeError):
        return await _convert_image(content)
    with suppress(UnsupportedMediaError, VoiceTooLongError):
        return await _convert_audio(content, MAX_INBOUND_AUDIO_SECONDS)
    if content[4:11] in (b"ftypiso", b"ftypmp4", b"ftypavc", b"ftypqt "):
        return PreparedMedia("video", "video/mp4", content)
    content_type = "application/pdf" if content.startswith(b"%PDF-") else "application/octet-stream"
    return PreparedMedia("file", content_type, content)


async def _convert_image(content: bytes) -> PreparedMedia:
    return await asyncio.wrap_future(image_executor.submit(prepare_image, content))


async def _convert_audio(content: bytes, max_duration_sec: int) -> PreparedMedia:
    return await asyncio.wrap_future(
        audio_executor.submit(prepare_audio, content, max_duration_sec)
    )
