import heapq
import math
from array import array
from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from mouy.products.retrieval.features import KIND_WEIGHTS, Feature, extract_features
from mouy.products.retrieval.mentions import WeightedName, find_discussed_products

MAX_CANDIDATE_COUNT = 20
# The weight of a message relative to the next newer one.
AGE_DECAY = 0.7
# Small, so that the length of a name decides only between nearly equal matches.
NAME_LENGTH_EXPONENT = -0.1


@dataclass(frozen=True)
class Retrieval:
    # Best match first, padded with other products, so that a small catalogue is included whole.
    candidate_ids: list[UUID]
    # The candidates that a message names, newest mention first.
    discussed_ids: list[UUID]


class ProductIndex:
    """An inverted index of product names with IDF weights."""

    def __init__(self, names_by_id: dict[UUID, str]) -> None:
        self._names_by_id = names_by_id
        self._product_ids = list(names_by_id)
        self._length_factors = [len(name) ** NAME_LENGTH_EXPONENT for name in names_by_id.values()]
        postings: dict[Feature, array[int]] = defaultdict(lambda: array("I"))
        for product_index, name in enumerate(names_by_id.values()):
            for feature in extract_features(name):
                postings[feature].append(product_index)
        self._postings = dict(postings)

    @property
    def feature_count(self) -> int:
        return len(self._postings)

    def retrieve_products(self, texts: Sequence[str]) -> Retrieval:
        """`texts` are the messages of a conversation, oldest first."""
        messages = [extract_features(text) for text in reversed(texts)]
        candidate_ids = self._rank_products(messages)
        discussed_ids = find_discussed_products(
            messages, {product_id: self._weigh_name(product_id) for product_id in candidate_ids}
        )
        return Retrieval(list(dict.fromkeys(discussed_ids + candidate_ids)), discussed_ids)

    def _rank_products(self, messages: Sequence[set[Feature]]) -> list[UUID]:
        ages_by_feature: dict[Feature, int] = {}
        for age, features in enumerate(messages):
            # Sorted, so that rounding breaks ties the same way in every process.
            for feature in sorted(self._postings.keys() & features):
                ages_by_feature.setdefault(feature, age)

        scores = [0.0] * len(self._product_ids)
        for feature, age in ages_by_feature.items():
            weight = self._weigh_feature(feature) * AGE_DECAY**age
            for product_index in self._postings[feature]:
                scores[product_index] += weight
        best_indexes = heapq.nlargest(
            MAX_CANDIDATE_COUNT,
            range(len(scores)),
            key=lambda product_index: scores[product_index] * self._length_factors[product_index],
        )
        return [self._product_ids[product_index] for product_index in best_indexes]

    def _weigh_name(self, product_id: UUID) -> WeightedName:
        features = extract_features(self._names_by_id[product_id])
        return {feature: self._weigh_feature(feature) for feature in features}

    def _weigh_feature(self, feature: Feature) -> float:
        kind, _ = feature
        return KIND_WEIGHTS[kind] * math.log1p(
            len(self._product_ids) / len(self._postings[feature])
        )
