from uuid import UUID

from mouy.core.settings import Settings
from mouy.customers.models import Customer
from mouy.customers.phone import format_phone_number
from mouy.customers.schemas import CustomerResponse
from mouy.media.urls import build_media_url


def build_avatar_url(settings: Settings, avatar_media_id: UUID | None) -> str | None:
    return build_media_url(settings, avatar_media_id, "thumbnail") if avatar_media_id else None


def build_customer_response(settings: Settings, customer: Customer) -> CustomerResponse:
    return CustomerResponse(
        id=customer.id,
        shop_id=customer.shop_id,
        channel_id=customer.channel_id,
        external_user_id=customer.external_user_id,
        name=customer.name,
        avatar_url=build_avatar_url(settings, customer.avatar_media_id),
        phone=customer.phone,
        formatted_phone=customer.phone and format_phone_number(customer.phone),
        address=customer.address,
        created_at=customer.created_at,
    )
