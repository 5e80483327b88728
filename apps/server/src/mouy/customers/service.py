from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from mouy.core.search_key import build_search_terms
from mouy.core.text_search import search_rows
from mouy.customers.errors import InvalidPhoneError
from mouy.customers.models import Customer
from mouy.customers.phone import extract_phone_digits, normalize_phone_number
from mouy.customers.schemas import CustomerUpdate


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


def update_customer(customer: Customer, body: CustomerUpdate) -> None:
    if body.name and body.name != customer.name:
        customer.name = body.name
        customer.name_source = "seller"
    if "phone" in body.model_fields_set:
        customer.phone = _parse_phone(body.phone) if body.phone else None
    if "address" in body.model_fields_set:
        customer.address = body.address or None


def replace_placeholder_name(customer: Customer, name: str) -> None:
    if customer.name_source == "placeholder":
        customer.name = name
        customer.name_source = "provider"


def _parse_phone(text: str) -> str:
    phone = normalize_phone_number(text)
    if phone is None:
        raise InvalidPhoneError("phone is neither a Cambodian nor an international number")
    return phone
