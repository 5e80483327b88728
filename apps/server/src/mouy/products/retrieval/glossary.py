"""Maps English, Khmer and romanised terms to shared concepts."""

import itertools
import re
import tomllib
from collections import defaultdict
from collections.abc import Iterable
from importlib.resources import files

from mouy.core.search_key import build_search_key
from mouy.products.retrieval.skeleton import build_sound_key

# A Khmer term must not start or end inside a syllable: ដប (bottle) is not in ដប់ (ten).
# The enclosing lookahead lets matches overlap.
TERM_PATTERN = (
    r"(?=(?<![a-z])({latin_terms})(?:e?s)?(?![a-z])"
    r"|(?<!\u17d2)(?=[\u1780-\u17b3])({khmer_terms})(?![\u17b6-\u17d3]))"
)
LATIN_WORD = re.compile("[a-z]+")
# Shorter keys match unrelated phrases.
MIN_SOUND_KEY_LENGTH = 7


def _join_longest_first(terms: Iterable[str]) -> str:
    return "|".join(map(re.escape, sorted(terms, key=len, reverse=True)))


class Glossary:
    def __init__(self, synonyms_by_concept: dict[str, list[str]]) -> None:
        self._concepts_by_term: dict[str, set[str]] = defaultdict(set)
        for concept, synonyms in synonyms_by_concept.items():
            for term in map(build_search_key, [concept, *synonyms]):
                self._concepts_by_term[term].add(concept)
                self._concepts_by_term[term.replace(" ", "")].add(concept)
        khmer_terms = [term for term in self._concepts_by_term if not term.isascii()]
        # The pattern finds only the longest term at a position, but អាវយឺត is also an អាវ.
        for term in khmer_terms:
            for length in range(1, len(term)):
                self._concepts_by_term[term] |= self._concepts_by_term.get(term[:length], set())
        self._concepts_by_sound_key = {
            sound_key: concepts
            for term, concepts in self._concepts_by_term.items()
            if " " in term and len(sound_key := build_sound_key(term)) >= MIN_SOUND_KEY_LENGTH
        }
        self._pattern = re.compile(
            TERM_PATTERN.format(
                latin_terms=_join_longest_first(filter(str.isascii, self._concepts_by_term)),
                khmer_terms=_join_longest_first(khmer_terms),
            )
        )

    def find_concepts(self, search_key: str) -> set[str]:
        return self._find_misspelt_concepts(search_key) | {
            concept
            for latin_term, khmer_term in self._pattern.findall(search_key)
            for concept in self._concepts_by_term[latin_term or khmer_term]
        }

    def _find_misspelt_concepts(self, search_key: str) -> set[str]:
        """Match pairs of words by sound, because romanised Khmer has no fixed spelling.

        Single words are too ambiguous: "Kampot" sounds like "kambet" (knife).
        """
        words = LATIN_WORD.findall(search_key)
        return {
            concept
            for phrase in map(" ".join, itertools.pairwise(words))
            if phrase not in self._concepts_by_term
            for concept in self._concepts_by_sound_key.get(build_sound_key(phrase), ())
        }


_sections = tomllib.loads(files(__package__).joinpath("glossary.toml").read_text("utf-8"))
IGNORED_PHRASE = re.compile(
    _join_longest_first(map(build_search_key, _sections["ignored_phrases"]))
)
GOODS = Glossary(_sections["goods"])
COLOURS = Glossary(_sections["colours"])
ATTRIBUTES = Glossary(_sections["attributes"])
