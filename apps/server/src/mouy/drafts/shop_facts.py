"""The shop's data as the model receives it. Every amount is computed and formatted here."""

from decimal import Decimal
from typing import Literal

from mouy.core.money import convert_amount, format_amount, get_other_currency, round_amount
from mouy.core.schemas import ApiModel
from mouy.core.text import truncate_text
from mouy.drafts.inputs import DraftInputs
from mouy.drafts.language import detect_language
from mouy.drafts.models import Tone
from mouy.drafts.option_prices import calculate_option_prices
from mouy.products.models import Product
from mouy.products.pricing import calculate_final_price
from mouy.shops.models import Shop

# For the candidates that are not under discussion, which are most of the prompt.
MAX_SHORT_DESCRIPTION_LENGTH = 120
LABEL_SEPARATOR = " / "


class ProductFacts(ApiModel):
    name: str
    is_under_discussion: bool
    description: str = ""
    price: str
    price_before_discount: str | None = None
    options: dict[str, list[str]] | None = None
    price_by_option: dict[str, str] | None = None
    stock: int | None = None
    stock_by_option: dict[str, int] | None = None


class DeliveryZoneFacts(ApiModel):
    name: str
    fee: str
    usual_time: str = ""


class ShopFacts(ApiModel):
    shop_name: str
    tone: Tone
    reply_language: Literal["English", "Khmer"]
    seller_instructions: str
    delivery_zones: list[DeliveryZoneFacts]
    candidate_products: list[ProductFacts]


def build_shop_facts(inputs: DraftInputs) -> ShopFacts:
    shop, language = inputs.shop, inputs.ai_settings.reply_language
    if language == "auto":
        language = detect_language(inputs.get_texts("customer")) or shop.language
    return ShopFacts(
        shop_name=shop.name,
        tone=inputs.ai_settings.tone,
        reply_language="Khmer" if language == "km" else "English",
        seller_instructions=inputs.ai_settings.instructions,
        delivery_zones=[
            DeliveryZoneFacts(
                name=zone.name, fee=_format_price(zone.fee, shop), usual_time=zone.usual_time
            )
            for zone in inputs.delivery_zones
        ],
        candidate_products=[
            _build_product_facts(product, shop, product in inputs.discussed_products)
            for product in inputs.candidates
        ],
    )


def _build_product_facts(product: Product, shop: Shop, is_under_discussion: bool) -> ProductFacts:
    price = calculate_final_price(product, shop.currency)
    full_price = round_amount(product.price, shop.currency)
    options = {option.name: [value.label for value in option.values] for option in product.options}
    price_by_option = {
        LABEL_SEPARATOR.join(labels): _format_price(option_price, shop)
        for labels, option_price in calculate_option_prices(product, shop.currency).items()
    }
    stock_by_option = {
        LABEL_SEPARATOR.join(row.option_labels): max(row.stock, 0)
        for row in product.combination_stocks
    }
    short_description = truncate_text(product.description, MAX_SHORT_DESCRIPTION_LENGTH)
    return ProductFacts(
        name=product.name,
        is_under_discussion=is_under_discussion,
        description=product.description if is_under_discussion else short_description,
        price=_format_price(price, shop),
        price_before_discount=_format_price(full_price, shop) if full_price > price else None,
        options=options or None,
        price_by_option=price_by_option or None,
        stock=None if product.stock is None else max(product.stock, 0),
        stock_by_option=stock_by_option or None,
    )


def _format_price(amount: Decimal, shop: Shop) -> str:
    text = format_amount(amount, shop.currency)
    if shop.exchange_rate is None:
        return text
    converted_amount = convert_amount(amount, shop.currency, shop.exchange_rate)
    return f"{text} ({format_amount(converted_amount, get_other_currency(shop.currency))})"
