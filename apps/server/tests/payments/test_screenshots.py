from io import BytesIO

import pytest
import segno
from PIL import Image, ImageFilter, ImageOps

from dev.sample_khqr import STATIC_USD_PAYLOAD, create_screenshot
from mouy.payments.screenshots import decode_qr_codes, find_static_payload
from tests.payments.vectors import PAYLOADS


def transform_screenshot(transform):
    output = BytesIO()
    image = Image.open(BytesIO(create_screenshot(STATIC_USD_PAYLOAD)))
    transform(image).save(output, "JPEG", quality=60)
    return output.getvalue()


@pytest.mark.parametrize(
    "transform",
    [
        pytest.param(lambda image: image.resize((360, 800)), id="downscaled"),
        pytest.param(lambda image: image.rotate(12, Image.Resampling.BICUBIC), id="rotated"),
        pytest.param(lambda image: image.filter(ImageFilter.GaussianBlur(1.5)), id="blurred"),
        pytest.param(ImageOps.invert, id="inverted"),
    ],
)
def test_code_is_found_in_a_degraded_screenshot(transform):
    assert find_static_payload(transform_screenshot(transform)) == STATIC_USD_PAYLOAD


@pytest.mark.parametrize(
    "other_text",
    [
        pytest.param("https://bank.example/download-our-app", id="link"),
        pytest.param(PAYLOADS["dynamic_individual_khr_khmer_name"], id="dynamic KHQR"),
    ],
)
def test_code_is_found_beside_another_qr_code(other_text):
    screenshot = create_screenshot(other_text, STATIC_USD_PAYLOAD)

    assert find_static_payload(screenshot) == STATIC_USD_PAYLOAD


def test_code_is_found_on_a_transparent_background():
    output = BytesIO()
    segno.make_qr(STATIC_USD_PAYLOAD).save(output, kind="png", scale=8, light=None)

    assert find_static_payload(output.getvalue()) == STATIC_USD_PAYLOAD


def test_khmer_text_is_decoded_as_utf8():
    payload = PAYLOADS["dynamic_individual_khr_khmer_name"]

    assert decode_qr_codes(create_screenshot(payload)) == [payload]
