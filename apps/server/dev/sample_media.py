"""Generated photos and recordings for tests and benchmarks."""

import random
from io import BytesIO

import av
from PIL import Image, ImageFilter


def create_image(
    width: int = 64, height: int = 48, image_format: str = "JPEG", quality: int = 75
) -> bytes:
    """Return blurred noise, which compresses about as well as a photograph."""
    pixels = random.Random(0).randbytes(width * height * 3)
    image = Image.frombytes("RGB", (width, height), pixels).filter(ImageFilter.BoxBlur(1))
    output = BytesIO()
    image.save(output, image_format, quality=quality)
    return output.getvalue()


def create_m4a_recording(duration_sec: float = 1) -> bytes:
    """Return a tone in the format that phones record."""
    return _encode_tone(duration_sec, "ipod", "aac")


def create_ogg_recording(duration_sec: float = 1) -> bytes:
    """Return a tone in the format of Telegram's voice notes."""
    return _encode_tone(duration_sec, "ogg", "libopus")


def _encode_tone(duration_sec: float, container_format: str, codec: str) -> bytes:
    output = BytesIO()
    tone = f"sine=frequency=440:sample_rate=16000:duration={duration_sec}"
    with av.open(tone, "r", "lavfi") as source, av.open(output, "w", container_format) as target:
        stream = target.add_stream(codec, rate=16_000, layout="mono", bit_rate=24_000)
        assert isinstance(stream, av.AudioStream)
        for frame in source.decode(audio=0):
            target.mux(stream.encode(frame))
        target.mux(stream.encode(None))
    return output.getvalue()
