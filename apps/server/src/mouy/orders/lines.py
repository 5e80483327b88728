from collections.abc import Sequence
from decimal import Decimal

from sqlalchemy.ext.asyncio import AsyncSession

from mouy.core.money import Currency, round_amount
from mouy.orders.models import OrderLine
from mouy.orders.schemas import OrderLineInput
from mouy.products.models import Product
from mouy.products.pricing import calculate_unit_price
from mouy.products.service import get_products_by_id
from mouy.shops.models import Shop


async def build_lines(
    session: AsyncSession,
    shop: Shop,
    line_inputs: Sequence[OrderLineInput],
    previous_lines: Sequence[OrderLine] = (),
) -> list[OrderLine]:
    """Take an omitted name or price from the matching previous line, else from the catalogue."""
    products = await get_products_by_id(session, shop.id, {line.product_id for line in line_inputs})
    previous_by_item = {(line.product_id, *line.option_labels): line for line in previous_lines}
    lines = []
    for position, line_input in enumerate(line_inputs):
        product = products[line_input.product_id]
        previous_line = previous_by_item.get((product.id, *line_input.option_labels))
        lines.append(
            OrderLine(
                position=position,
                product_id=product.id,
                name=line_input.name or (previous_line or product).name,
                option_labels=list(line_input.option_labels),
                unit_price=_select_unit_price(line_input, previous_line, product, shop.currency),
                qty=line_input.qty,
            )
        )
    return lines


def calculate_order_total(lines: Sequence[OrderLine], delivery_fee: Decimal) -> Decimal:
    """Sum amounts that are already rounded, so that the lines add up to the total exactly."""
    return sum((line.unit_price * line.qty for line in lines), delivery_fee)


def _select_unit_price(
    line_input: OrderLineInput,
    previous_line: OrderLine | None,
    product: Product,
    currency: Currency,
) -> Decimal:
    if line_input.unit_price is not None:
        return round_amount(line_input.unit_price, currency)
    if previous_line:
        return previous_line.unit_price
    return calculate_unit_price(product, currency, line_input.option_labels)
