"""Fills canned sentences from the shop data in a draft prompt."""

import re
from collections.abc import Iterator, Sequence

from mouy.core.search_key import build_search_key
from mouy.drafts.prompt import INSTRUCTIONS, TRANSCRIPT_ADAPTER
from mouy.drafts.shop_facts import LABEL_SEPARATOR, DeliveryZoneFacts, ProductFacts, ShopFacts
from mouy.providers.llm import ChatMessage

DELIVERY_QUESTION = re.compile(r"deliver|\bship|ដឹក|សេវា|\bd[ue]k\b")
MAX_LISTED_ZONE_COUNT = 3

TEMPLATES = {
    "English": {
        "friendly": "Hi! {answer}",
        "formal": "Thank you for your message. {answer}",
        "brief": "{answer}",
        "price": "{name} is {price}.",
        "in_stock": "We have {stock} in stock.",
        "sold_out": "It is sold out at the moment.",
        "delivery": "Delivery to {name} is {terms}.",
        "unknown_delivery": "Let me check the delivery for you.",
        "unknown_product": "Let me check for you. Which product do you mean?",
    },
    "Khmer": {
        "friendly": "សួស្តីបង! {answer}",
        "formal": "សូមជម្រាបសួរ។ {answer}",
        "brief": "{answer}",
        "price": "{name} តម្លៃ {price}។",
        "in_stock": "នៅសល់ {stock} ក្នុងស្តុក។",
        "sold_out": "ឥឡូវនេះអស់ពីស្តុកហើយ។",
        "delivery": "ថ្លៃដឹកទៅ {name} {terms}។",
        "unknown_delivery": "ចាំខ្ញុំឆែកថ្លៃដឹកជូនបងសិន។",
        "unknown_product": "ចាំខ្ញុំឆែកមើលសិន។ តើបងចង់សួរពីទំនិញមួយណា?",
    },
}


def compose_reply(prompt: Sequence[ChatMessage]) -> str:
    facts = ShopFacts.model_validate_json(prompt[0].content.removeprefix(INSTRUCTIONS))
    transcript = TRANSCRIPT_ADAPTER.validate_json(prompt[-1].content)
    texts = [message.text for message in transcript if message.sender == "customer"]
    question = build_search_key(texts[-1]) if texts else ""
    templates = TEMPLATES[facts.reply_language]

    sentences: list[str] = []
    products = [product for product in facts.candidate_products if product.is_under_discussion]
    if products:
        sentences += _describe_product(products[0], question, templates)
    if DELIVERY_QUESTION.search(question):
        sentences += _describe_delivery(facts.delivery_zones, question, templates)
    return templates[facts.tone].format(answer=" ".join(sentences) or templates["unknown_product"])


def _describe_product(
    product: ProductFacts, question: str, templates: dict[str, str]
) -> Iterator[str]:
    name, price, stock = product.name, product.price, product.stock
    for labels, option_price in (product.price_by_option or {}).items():
        if _contains_labels(question, labels):
            name, price = f"{product.name} ({labels})", option_price
    for labels, option_stock in (product.stock_by_option or {}).items():
        if _contains_labels(question, labels):
            name, stock = f"{product.name} ({labels})", option_stock
    yield templates["price"].format(name=name, price=price)
    if stock is not None:
        yield templates["in_stock" if stock else "sold_out"].format(stock=stock)


def _describe_delivery(
    zones: list[DeliveryZoneFacts], question: str, templates: dict[str, str]
) -> Iterator[str]:
    if not zones:
        yield templates["unknown_delivery"]
    named_zones = [zone for zone in zones if build_search_key(zone.name) in question]
    for zone in named_zones or zones[:MAX_LISTED_ZONE_COUNT]:
        terms = ", ".join(filter(None, [zone.fee, zone.usual_time]))
        yield templates["delivery"].format(name=zone.name, terms=terms)


def _contains_labels(question: str, labels: str) -> bool:
    return all(
        re.search(rf"(?<![a-z0-9']){re.escape(build_search_key(label))}(?![a-z0-9])", question)
        for label in labels.split(LABEL_SEPARATOR)
    )
