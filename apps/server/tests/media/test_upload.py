from io import BytesIO
from uuid import uuid4

import av
import pytest
from PIL import ExifTags, Image

from dev.sample_media import create_image, create_m4a_recording, create_ogg_recording


def encode_image(image, image_format, **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def create_photo_with_exif(tag, value):
    exif = Image.Exif()
    exif[tag] = value
    return encode_image(Image.new("RGB", (40, 20)), "JPEG", exif=exif)


def create_recording_with_location():
    output = BytesIO()
    with av.open(BytesIO(create_m4a_recording())) as source, av.open(output, "w", "mp4") as target:
        target.metadata["location"] = "+11.5564+104.9282/"
        stream = target.add_stream_from_template(source.streams.audio[0])
        for packet in filter(lambda packet: packet.size, source.demux()):
            packet.stream = stream
            target.mux(packet)
    return output.getvalue()


async def stream_chunks(chunks):
    for chunk in chunks:
        yield chunk


async def download_image(client, url):
    return Image.open(BytesIO((await client.get(url)).content))


async def test_type_is_detected_from_bytes(client):
    file = ("note.m4a", create_image(), "audio/mp4")

    response = await client.post("/media", files={"file": file})

    assert response.json()["kind"] == "image"


@pytest.mark.parametrize(
    "content",
    [b"", b"<html></html>", b"<svg/>", b"#EXTM3U\n#EXTINF:1,\nnote.ts\n", create_image()[:700]],
    ids=["empty", "html", "svg", "playlist", "truncated photo"],
)
async def test_other_content_is_refused(client, content):
    response = await client.post("/media", files={"file": ("photo.jpg", content, "image/jpeg")})

    assert response.status_code == 415


async def test_file_over_10_mb_is_refused(client):
    response = await client.post("/media", files={"file": bytes(10 * 1024 * 1024 + 1)})

    assert response.status_code == 413


async def test_upload_without_length_is_not_read_beyond_10_mb(client):
    part_header = b'--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n'
    chunks = iter([part_header, *[bytes(1024 * 1024)] * 20])
    headers = {"Content-Type": "multipart/form-data; boundary=b"}

    response = await client.post("/media", content=stream_chunks(chunks), headers=headers)

    assert (response.status_code, len(list(chunks))) == (413, 9)


async def test_image_over_25_megapixels_is_refused(client):
    content = encode_image(Image.new("1", (5001, 5000)), "PNG")

    response = await client.post("/media", files={"file": content})

    assert response.json()["code"] == "image_too_large"


async def test_location_metadata_is_removed(client, upload_media):
    content = create_photo_with_exif(ExifTags.IFD.GPSInfo, {ExifTags.GPS.GPSLatitudeRef: "N"})

    media = await upload_media(content)

    assert dict((await download_image(client, media["url"])).getexif()) == {}


async def test_rotated_photo_is_stored_upright(client, upload_media):
    media = await upload_media(create_photo_with_exif(ExifTags.Base.Orientation, 6))

    assert (await download_image(client, media["url"])).size == (20, 40)


async def test_photo_with_damaged_exif_is_stored_upright(client, upload_media):
    exif = Image.Exif()
    exif.update({ExifTags.Base.Orientation: 6, ExifTags.Base.Make: "Phone"})
    content = encode_image(Image.new("RGB", (40, 20)), "JPEG", exif=exif)
    # Renames the text tag Make (0x010F) to the numeric tag XResolution (0x011A).
    damaged_content = content.replace(b"\x01\x0f\x00\x02", b"\x01\x1a\x00\x02")

    media = await upload_media(damaged_content)

    assert (await download_image(client, media["url"])).size == (20, 40)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "GIF"])
async def test_image_format_is_accepted(upload_media, image_format):
    media = await upload_media(create_image(image_format=image_format))

    assert (media["width"], media["height"]) == (64, 48)


@pytest.mark.parametrize(("alpha", "expected_format"), [(255, "JPEG"), (128, "PNG")])
async def test_only_transparent_image_is_stored_as_png(
    client, upload_media, alpha, expected_format
):
    media = await upload_media(encode_image(Image.new("RGBA", (8, 8), (0, 0, 0, alpha)), "PNG"))

    assert (await download_image(client, media["url"])).format == expected_format


async def test_16_bit_image_keeps_its_brightness(client, upload_media):
    media = await upload_media(encode_image(Image.new("I;16", (8, 8), 32768), "PNG"))

    assert (await download_image(client, media["url"])).getpixel((0, 0)) == (128, 128, 128)


async def test_thumbnail_is_480_pixels_on_the_long_side(client, upload_media):
    media = await upload_media(create_image(1600, 1200))

    assert (await download_image(client, media["thumbnailUrl"])).size == (480, 360)


async def test_thumbnail_of_narrow_image_is_one_pixel_wide(client, upload_media):
    media = await upload_media(create_image(2, 4000))

    assert (await download_image(client, media["thumbnailUrl"])).size == (1, 480)


@pytest.mark.parametrize("create_recording", [create_m4a_recording, create_ogg_recording])
async def test_voice_is_stored_as_aac(client, upload_media, create_recording):
    media = await upload_media(create_recording(3))

    with av.open(BytesIO((await client.get(media["url"])).content)) as container:
        assert container.streams.audio[0].cctx.name == "aac"
        assert round(container.duration / av.time_base) == 3


async def test_location_metadata_is_removed_from_voice(client, upload_media):
    media = await upload_media(create_recording_with_location())

    with av.open(BytesIO((await client.get(media["url"])).content)) as container:
        assert "location" not in container.metadata


@pytest.mark.parametrize(("duration_sec", "expected_status"), [(120.6, 201), (122, 422)])
async def test_voice_limit_tolerates_one_second(client, duration_sec, expected_status):
    response = await client.post("/media", files={"file": create_m4a_recording(duration_sec)})

    assert response.status_code == expected_status


async def test_repeated_id_returns_first_upload(client):
    form = {"id": str(uuid4())}
    await client.post("/media", data=form, files={"file": create_image(30, 30)})

    response = await client.post("/media", data=form, files={"file": create_image(50, 50)})

    assert (response.json()["id"], response.json()["width"]) == (form["id"], 30)
