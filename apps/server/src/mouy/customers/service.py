from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from mouy.core.errors import NotFoundError
from mouy.core.search_key import build_search_terms
from mouy.core.settings import Settings
from mouy.customers.errors import InvalidPhoneError
from mouy.customers.models import Customer
from mouy.customers.phone import extract_phone_digits, format_phone_number, normalize_phone_number
from mouy.customers.schemas import CustomerResponse, CustomerUpdate
from mouy.customers.text_search import search_rows
from mouy.media.urls import build_media_url


async def get_customer(session: AsyncSession, shop_id: UUID, customer_id: UUID) -> Customer:
    customer = await session.get(Customer, customer_id)
    if customer is None or customer.shop_id != shop_id:
        raise NotFoundError(f"customer {customer_id} does not exist")
    return customer


async def search_customers(
    session: AsyncSession,
    shop_id: UUID,
    query: str,
    *,
    before: tuple[datetime, UUID] | None = None,
    limit: int,
) -> Sequence[Customer]:
    """Return the newest customers whose name or phone number contains `query`."""
    terms = build_search_terms(extract_phone_digits(query) or query)
    return await search_rows(session, Customer, shop_id, terms, before=before, limit=limit)


def update_customer(customer: Customer, changes: CustomerUpdate) -> None:
    if changes.name and changes.name != customer.name:
        customer.name = changes.name
        customer.name_source = "seller"
    if "phone" in changes.model_fields_set:
        customer.phone = _parse_phone(changes.phone) if changes.phone else None
    if "address" in changes.model_fields_set:
        customer.address = changes.address or None


def replace_placeholder_name(customer: Customer, name: str) -> None:
    if customer.name_source == "placeholder":
        customer.name = name
        customer.name_source = "provider"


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


def _parse_phone(text: str) -> str:
    phone = normalize_phone_number(text)
    if phone is None:
        raise InvalidPhoneError("phone is neither a Cambodian nor an international number")
    return phone
