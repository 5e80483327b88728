import math
from array import array
from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from uuid import UUID

from mouy.products.retrieval.features import KIND_WEIGHTS, Feature, extract_features

MAX_CANDIDATE_COUNT = 20
MAX_DISCUSSED_COUNT = 5
MAX_TEXT_LENGTH = 600
# The weight of a message relative to the next newer one.
AGE_DECAY = 0.7

# Without a code or a term for goods, a mention needs this weighted share of the name.
MIN_NAME_COVERAGE = 0.25
# Names within this share of the best score match a message equally well.
MIN_RELATIVE_SCORE = 0.8


@dataclass(frozen=True)
class Retrieval:
    # Best match first, padded with other products: a small catalogue is included whole.
    candidate_ids: list[UUID]
    # The candidates that a message names, newest mention first.
    discussed_ids: list[UUID]


class ProductIndex:
    """An inverted index of product names with IDF weights."""

    def __init__(self, names_by_id: dict[UUID, str]) -> None:
        self._ids = list(names_by_id)
        self._names_by_id = names_by_id
        postings: dict[Feature, array[int]] = defaultdict(lambda: array("I"))
        for position, name in enumerate(names_by_id.values()):
            for feature in extract_features(name):
                postings[feature].append(position)
        self._postings = dict(postings)

    @property
    def feature_count(self) -> int:
        return len(self._postings)

    def retrieve_products(self, texts: Sequence[str]) -> Retrieval:
        """`texts` are the messages of a conversation, oldest first."""
        messages = [extract_features(text[:MAX_TEXT_LENGTH]) for text in reversed(texts)]
        candidate_ids = self._rank_products(messages)
        names = {id_: extract_features(self._names_by_id[id_]) for id_ in candidate_ids}
        mentioned_ids = [id_ for message in messages for id_ in self._find_mentions(message, names)]
        discussed_ids = list(dict.fromkeys(mentioned_ids))[:MAX_DISCUSSED_COUNT]
        return Retrieval(list(dict.fromkeys(discussed_ids + candidate_ids)), discussed_ids)

    def _rank_products(self, messages: Sequence[set[Feature]]) -> list[UUID]:
        ages: dict[Feature, int] = {}
        for age, features in enumerate(messages):
            # Sorted, so that rounding breaks ties the same way in every process.
            for feature in sorted(features & self._postings.keys()):
                ages.setdefault(feature, age)

        scores = [0.0] * len(self._ids)
        for feature, age in ages.items():
            weight = self._compute_weight([feature]) * AGE_DECAY**age
            for position in self._postings[feature]:
                scores[position] += weight
        positions = sorted(range(len(scores)), key=scores.__getitem__, reverse=True)
        return [self._ids[position] for position in positions[:MAX_CANDIDATE_COUNT]]

    def _find_mentions(self, message: set[Feature], names: dict[UUID, set[Feature]]) -> list[UUID]:
        """Take the best matching names, remove their features from `message`, and repeat.

        "Silk scarf and lipstick" thus mentions two products, but not "Cotton scarf".
        """
        scores = {
            id_: self._compute_weight(message & name)
            for id_, name in names.items()
            if self._is_identifying(message & name, name)
        }
        if not scores:
            return []
        min_score = MIN_RELATIVE_SCORE * max(scores.values())
        ranked_ids = sorted(scores, key=scores.__getitem__, reverse=True)
        best_ids = [id_ for id_ in ranked_ids if scores[id_] >= min_score]
        remainder = message.difference(*(names[id_] for id_ in best_ids))
        return best_ids + self._find_mentions(remainder, names)

    def _is_identifying(self, matches: set[Feature], name: set[Feature]) -> bool:
        if any(kind in ("code", "goods") for kind, _ in matches):
            return True
        return self._compute_weight(matches) > MIN_NAME_COVERAGE * self._compute_weight(name)

    def _compute_weight(self, features: Iterable[Feature]) -> float:
        return math.fsum(
            KIND_WEIGHTS[feature[0]] * math.log(1 + len(self._ids) / len(self._postings[feature]))
            for feature in features
        )
