"""Decides which candidates a conversation is about. Only their prices count as verified."""

import math
from collections.abc import Mapping, Sequence
from uuid import UUID

from mouy.products.retrieval.features import Feature

# The weight of each feature of a product's name.
WeightedName = Mapping[Feature, float]

MAX_DISCUSSED_COUNT = 5
# Coverage is the weighted share of a name that a message contains.
MIN_COVERAGE = 0.25
# Applies when nothing else is mentioned, so that one misspelt word of a long name is enough.
MIN_FALLBACK_COVERAGE = 0.12
# Applies when the message is about other goods or only gives a colour, as "and in red?" does.
MIN_CONFLICTING_COVERAGE = 0.6
# Names within this share of the best score match a message equally well.
MIN_RELATIVE_SCORE = 0.8


def find_discussed_products(
    messages: Sequence[set[Feature]], names: Mapping[UUID, WeightedName]
) -> list[UUID]:
    """`messages` and the result are both newest first."""
    for min_coverage in (MIN_COVERAGE, MIN_FALLBACK_COVERAGE):
        product_ids = [
            product_id
            for message in messages
            for product_id in _find_mentions(message, names, min_coverage)
        ]
        if product_ids:
            return list(dict.fromkeys(product_ids))[:MAX_DISCUSSED_COUNT]
    return []


def _find_mentions(
    message: set[Feature], names: Mapping[UUID, WeightedName], min_coverage: float
) -> list[UUID]:
    """Take the best matching names, remove their features from `message`, and repeat.

    "Silk scarf and lipstick" thus mentions two products, but not "Cotton scarf".
    """
    scores = {
        product_id: score
        for product_id, name in names.items()
        if (score := _score_mention(message, name, min_coverage))
    }
    if not scores:
        return []
    min_score = MIN_RELATIVE_SCORE * max(scores.values())
    ranked_ids = sorted(scores, key=scores.__getitem__, reverse=True)
    best_ids = [product_id for product_id in ranked_ids if scores[product_id] >= min_score]
    remainder = message.difference(*(names[product_id] for product_id in best_ids))
    return best_ids + _find_mentions(remainder, names, MIN_COVERAGE)


def _score_mention(message: set[Feature], name: WeightedName, min_coverage: float) -> float:
    """Return 0 unless `message` identifies `name`."""
    matches = message & name.keys()
    if not matches:
        return 0
    weight = math.fsum(name[feature] for feature in matches)
    coverage = weight / math.fsum(name.values())
    matched_kinds = {kind for kind, _ in matches}
    if not matched_kinds & {"code", "goods"}:
        is_conflicting = "colour" in matched_kinds or any(kind == "goods" for kind, _ in message)
        if coverage < (MIN_CONFLICTING_COVERAGE if is_conflicting else min_coverage):
            return 0
    # "Silk scarf" excludes "Silk scarf gift box", but "scarf" matches short and long names alike.
    return weight * (1 + coverage**2)
