from mouy.core.settings import Settings
from mouy.media.urls import build_media_url
from mouy.products.models import Product
from mouy.products.schemas import CombinationStockResponse, ProductResponse


def build_product_response(settings: Settings, product: Product) -> ProductResponse:
    photo_ids = [photo.media_id for photo in product.photos]
    return ProductResponse(
        id=product.id,
        shop_id=product.shop_id,
        name=product.name,
        search_key=product.search_key,
        description=product.description,
        photo_ids=photo_ids,
        photo_urls=[build_media_url(settings, photo_id, "original") for photo_id in photo_ids],
        thumbnail_urls=[build_media_url(settings, photo_id, "thumbnail") for photo_id in photo_ids],
        price=product.price,
        discount_type=product.discount_type,
        discount_value=product.discount_value,
        stock=product.stock,
        active=product.active,
        options=product.options,
        combination_stocks=[
            CombinationStockResponse.model_validate(row) for row in product.combination_stocks
        ],
        created_at=product.created_at,
        updated_at=product.updated_at,
    )
