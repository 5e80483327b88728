"""The features by which a message is compared with a product name."""

import re
from collections.abc import Iterable
from typing import Literal

from mouy.core.search_key import build_search_key
from mouy.products.retrieval.glossary import ATTRIBUTES, COLOURS, GOODS, IGNORED_PHRASE
from mouy.products.retrieval.skeleton import build_skeleton

FeatureKind = Literal["ngram", "skeleton", "code", "goods", "colour", "attribute"]
Feature = tuple[FeatureKind, str]

# A word has about eight n-grams, so a glossary term counts about as much as a matching word.
KIND_WEIGHTS: dict[FeatureKind, float] = {
    "ngram": 1,
    "skeleton": 0.7,
    "code": 40,
    "goods": 10,
    "colour": 5,
    "attribute": 5,
}

KHMER_RUN = re.compile("[\u1780-\u17d3]+")
WORD = re.compile("[^\\W_\u1780-\u17ff]+")
# "A12", also typed as "A-12" or "a 12".
PRODUCT_CODE = re.compile(r"(?<![a-z0-9])([a-z]{1,4})[- ]?0*([0-9]{1,5})(?![0-9])")


def extract_features(text: str) -> set[Feature]:
    search_key = IGNORED_PHRASE.sub(" ", build_search_key(text))
    padded_words = [f" {word} " for word in WORD.findall(search_key)]
    values_by_kind: dict[FeatureKind, set[str]] = {
        "ngram": _extract_ngrams(KHMER_RUN.findall(search_key), (2, 3, 4))
        | _extract_ngrams(padded_words, (3, 4)),
        "skeleton": _extract_ngrams([build_skeleton(search_key)], (3, 4)),
        "code": {prefix + number for prefix, number in PRODUCT_CODE.findall(search_key)},
        "goods": GOODS.find_concepts(search_key),
        "colour": COLOURS.find_concepts(search_key),
        "attribute": ATTRIBUTES.find_concepts(search_key),
    }
    return {(kind, value) for kind, values in values_by_kind.items() for value in values}


def _extract_ngrams(texts: Iterable[str], sizes: tuple[int, ...]) -> set[str]:
    return {
        text[start : start + size]
        for text in texts
        for size in sizes
        for start in range(len(text) - size + 1)
    }
