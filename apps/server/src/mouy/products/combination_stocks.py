"""Keeps each combination's stock attached to it while the seller edits the options."""

from collections.abc import Sequence

from mouy.core.errors import InvalidRequestError
from mouy.products.models import CombinationStock, Product
from mouy.products.options import ProductOption, is_combination, require_combination
from mouy.products.schemas import (
    MAX_COMBINATION_STOCK_COUNT,
    CombinationRename,
    CombinationStockChange,
)

MAX_ALIAS_COUNT = 10


def find_combination_stock(
    product: Product, option_labels: Sequence[str]
) -> CombinationStock | None:
    """Return the row of an order line's `option_labels`, which can predate an option edit."""
    rows = product.combination_stocks
    if is_combination(product.options, option_labels):
        return next((row for row in rows if row.option_labels == tuple(option_labels)), None)
    if len(option_labels) > len(product.options):
        # An option was removed, so the line has a label that no row has.
        matches = [row for row in rows if set(row.option_labels) <= set(option_labels)]
        return matches[0] if len(matches) == 1 else None
    return next((row for row in rows if list(option_labels) in row.aliases), None)


def relabel_combination_stocks(
    product: Product, options: Sequence[ProductOption], renames: Sequence[CombinationRename]
) -> None:
    """Give each row its labels under `options`. Call this before `options` is assigned."""
    previous_names = [option.name for option in product.options]
    names = [option.name for option in options]
    new_labels = {tuple(rename.previous_labels): tuple(rename.option_labels) for rename in renames}
    reordered_rows = {
        _reorder_labels(row.option_labels, previous_names, names): row
        for row in product.combination_stocks
        if row.option_labels not in new_labels
    }
    renamed_rows = {
        new_labels[row.option_labels]: row
        for row in product.combination_stocks
        if row.option_labels in new_labels
    }
    product.combination_stocks = [
        _relabel_row(row, labels) for labels, row in (reordered_rows | renamed_rows).items()
    ]


def update_combination_stocks(product: Product, changes: Sequence[CombinationStockChange]) -> None:
    """Apply `changes`, and drop the rows of combinations that the options no longer offer."""
    options = product.options
    rows = {
        row.option_labels: row
        for row in product.combination_stocks
        if is_combination(options, row.option_labels)
    }
    for change in changes:
        labels = tuple(change.option_labels)
        if change.stock is None:
            rows.pop(labels, None)
        else:
            require_combination(options, labels)
            rows.setdefault(labels, CombinationStock(option_labels=labels)).stock = change.stock
    if len(rows) > MAX_COMBINATION_STOCK_COUNT:
        raise InvalidRequestError(
            f"combinationStocks would have {len(rows)} rows; "
            f"the limit is {MAX_COMBINATION_STOCK_COUNT}"
        )
    product.combination_stocks = list(rows.values())


def _reorder_labels(
    option_labels: tuple[str, ...], previous_names: list[str], names: list[str]
) -> tuple[str, ...]:
    """Move each label with its option if `names` is a permutation of `previous_names`."""
    if set(names) != set(previous_names):
        return option_labels
    return tuple(option_labels[previous_names.index(name)] for name in names)


def _relabel_row(row: CombinationStock, option_labels: tuple[str, ...]) -> CombinationStock:
    if option_labels == row.option_labels:
        return row
    aliases = [list(row.option_labels), *row.aliases][:MAX_ALIAS_COUNT]
    return CombinationStock(option_labels=option_labels, stock=row.stock, aliases=aliases)
