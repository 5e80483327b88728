import pytest

from dev.sample_media import create_m4a_recording
from mouy.products.models import ProductPhoto


@pytest.fixture
def set_shirt_photos(client, shirt):
    async def set_shirt_photos(*photos):
        body = {"photoIds": [photo["id"] for photo in photos]}
        return await client.patch(f"/products/{shirt['id']}", json=body)

    return set_shirt_photos


async def test_thumbnail_url_serves_an_image(anonymous_client, create_product, upload_media):
    product = await create_product(photoIds=[(await upload_media())["id"]])

    response = await anonymous_client.get(product["thumbnailUrls"][0])

    assert response.headers["Content-Type"] == "image/webp"


async def test_reordering_photos_changes_the_cover(client, shirt, set_shirt_photos, upload_media):
    front, back = await upload_media(), await upload_media()
    await set_shirt_photos(front, back)

    await set_shirt_photos(back, front)

    response = await client.get(f"/products/{shirt['id']}")
    assert response.json()["photoIds"] == [back["id"], front["id"]]


@pytest.mark.parametrize(("photo_count", "expected_status"), [(8, 200), (9, 422)])
async def test_product_has_at_most_eight_photos(
    set_shirt_photos, upload_media, photo_count, expected_status
):
    response = await set_shirt_photos(*[await upload_media()] * photo_count)

    assert response.status_code == expected_status


async def test_voice_note_is_refused_as_a_photo(set_shirt_photos, upload_media):
    response = await set_shirt_photos(await upload_media(create_m4a_recording()))

    assert response.status_code == 422


async def test_deletion_releases_the_photos(
    client, count_rows, shirt, set_shirt_photos, upload_media
):
    await set_shirt_photos(await upload_media())

    await client.delete(f"/products/{shirt['id']}")

    assert await count_rows(ProductPhoto) == 0
