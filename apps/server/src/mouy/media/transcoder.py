"""The child process of `prepare_audio`. It imports nothing but FFmpeg, so that it starts quickly.

It reads a recording from standard input, and writes one line with the duration in seconds. If that
is within the limit in its argument, the converted recording follows.
"""

import os
import sys
from io import BytesIO

import av
from av.container import InputContainer, OutputContainer

# Playlist formats such as HLS would make FFmpeg open the addresses that a file names.
INPUT_OPTIONS = {"format_whitelist": "mov,ogg,matroska,mp3,aac,wav,flac,amr"}
OUTPUT_SAMPLE_RATE = 24_000
OUTPUT_BIT_RATE = 40_000


def run_transcoder(max_duration_sec: int) -> None:
    content = sys.stdin.buffer.read()
    try:
        duration_sec = _measure_duration(content)
        converted = _convert_to_m4a(content) if duration_sec <= max_duration_sec else b""
    except (av.FFmpegError, ValueError):
        sys.exit(os.EX_DATAERR)
    sys.stdout.buffer.write(f"{duration_sec}\n".encode() + converted)


def _convert_to_m4a(content: bytes) -> bytes:
    output = BytesIO()
    with _open_input(content) as source, av.open(output, "w", format="ipod") as target:
        if "m4a" in source.format.name and source.streams.audio[0].cctx.name == "aac":
            _copy_packets(source, target)
        else:
            _encode_aac(source, target)
    return output.getvalue()


def _open_input(content: bytes) -> InputContainer:
    return av.open(BytesIO(content), "r", container_options=INPUT_OPTIONS)


def _measure_duration(content: bytes) -> float:
    # Streamed recordings have no duration in their header, so the packets are summed.
    with _open_input(content) as source:
        has_video = any(
            not stream.disposition & av.stream.Disposition.attached_pic
            for stream in source.streams.video
        )
        if has_video or not source.streams.audio or not source.streams.audio[0].cctx:
            raise ValueError("file is not an audio recording")
        stream = source.streams.audio[0]
        tick_count = sum(packet.duration or 0 for packet in source.demux(stream))
        duration = tick_count * (stream.time_base or 0)
    if not duration:
        raise ValueError("audio recording is empty")
    return float(duration)


def _copy_packets(source: InputContainer, target: OutputContainer) -> None:
    stream = target.add_stream_from_template(source.streams.audio[0])
    for packet in source.demux(audio=0):
        if packet.size:
            packet.stream = stream
            target.mux(packet)


def _encode_aac(source: InputContainer, target: OutputContainer) -> None:
    stream = target.add_stream(
        "aac",
        rate=OUTPUT_SAMPLE_RATE,
        options={"aac_coder": "fast"},
        layout="mono",
        bit_rate=OUTPUT_BIT_RATE,
    )
    for frame in source.decode(audio=0):
        frame.pts = None
        target.mux(stream.encode(frame))
    target.mux(stream.encode(None))


if __name__ == "__main__":
    run_transcoder(int(sys.argv[1]))
