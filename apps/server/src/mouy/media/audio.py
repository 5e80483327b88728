import os
import subprocess
import sys

from mouy.media.errors import UnsupportedMediaError, VoiceTooLongError
from mouy.media.schemas import PreparedMedia

# In a child process, FFmpeg cannot crash or stall the server, and its 25 MB are released.
TRANSCODER_COMMAND = (sys.executable, "-P", "-m", "mouy.media.transcoder")
TRANSCODER_TIMEOUT_SECONDS = 45


def prepare_audio(content: bytes, max_duration_sec: int) -> PreparedMedia:
    """Convert `content` to AAC in M4A without metadata, which both platforms and providers play."""
    duration_line, _, converted = _call_transcoder(content, max_duration_sec).partition(b"\n")
    duration_sec = float(duration_line)
    if duration_sec > max_duration_sec:
        raise VoiceTooLongError(f"duration {duration_sec:.1f} s exceeds {max_duration_sec} s")
    return PreparedMedia(
        kind="voice",
        content_type="audio/mp4",
        content=converted,
        duration_sec=max(1, round(duration_sec)),
    )


def _call_transcoder(content: bytes, max_duration_sec: int) -> bytes:
    try:
        result = subprocess.run(
            [*TRANSCODER_COMMAND, str(max_duration_sec)],
            input=content,
            capture_output=True,
            timeout=TRANSCODER_TIMEOUT_SECONDS,
        )
    except subprocess.TimeoutExpired as error:
        raise UnsupportedMediaError(f"conversion exceeded {error.timeout:.0f} s") from error
    if result.returncode == os.EX_DATAERR:
        raise UnsupportedMediaError("file is not a readable audio recording")
    result.check_returncode()
    return result.stdout
