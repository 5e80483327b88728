"""The form in which names, messages and queries are compared.

The app implements the same function in src/text; test-cases/search-key.json tests both. Syllables
are ordered as in Unicode document L2/22-290, because NFKC unifies no Khmer spelling variants.
"""

import re
import unicodedata
from functools import lru_cache

from mouy.core.text import convert_khmer_digits

IGNORED_CHARACTERS = re.compile("[\u00ad\u17b4\u17b5\u200b-\u200f\u2060\ufe0f\ufeff]")
SPACE_BESIDE_KHMER = re.compile("(?<=[\u1780-\u17d3]) | (?=[\u1780-\u17d3])")

BASE = "[\u1780-\u17a2\u17a5-\u17b3]"
MARK_CLASSES_IN_ORDER = (
    "\u17cc",  # robat
    f"\u17d2{BASE}?",  # subscript consonant
    "[\u17c9\u17ca]",  # register shifter
    "[\u17be-\u17c5]",  # vowel on the left
    "[\u17bb-\u17bd]",  # vowel below
    "[\u17b7-\u17ba]",  # vowel above
    "\u17b6",  # vowel on the right
    "[\u17c6\u17cb\u17cd-\u17d1\u17d3\u17dd]",  # sign above
    "[\u17c7\u17c8]",  # final sign
)
# The index of the group that matched is the mark's sort key.
MARK = re.compile("|".join(f"({pattern})" for pattern in MARK_CLASSES_IN_ORDER))
SYLLABLE_MARKS = re.compile(f"(?<={BASE})(?<!\u17d2{BASE})(?:{'|'.join(MARK_CLASSES_IN_ORDER)})+")

SYLLABLE_REPLACEMENTS = (
    # A two-part vowel typed as its parts.
    (re.compile("\u17c1([\u17bb-\u17bd]?)\u17b8"), "\u17be\\1"),
    (re.compile("\u17c1([\u17bb-\u17bd]?)\u17b6"), "\u17c4\\1"),
    (re.compile("\u17be\u17bb"), "\u17bb\u17be"),
    # Subscript ro is stored last, and subscript da is drawn as subscript ta.
    (re.compile("(\u17d2\u179a)(\u17d2[\u1780-\u17b3])"), "\\2\\1"),
    (re.compile("\u17d2\u178a"), "\u17d2\u178f"),
)
# Under a vowel above, both register shifters are drawn as the vowel u.
SHIFTER_LOOKALIKE = re.compile(
    "\u17ca|\u17bb(?=[\u17b7-\u17ba\u17be\u17bf\u17d0\u17dd]|\u17b6\u17c6)"
)
REPEATED_MARK = re.compile("([\u17b6-\u17d3])\\1+")


def build_search_key(text: str) -> str:
    """Return one key for all spellings of `text` that look alike.

    Spaces beside Khmer letters are optional in writing, so they are removed.
    """
    key = IGNORED_CHARACTERS.sub("", unicodedata.normalize("NFKC", text).lower())
    key = SPACE_BESIDE_KHMER.sub("", " ".join(convert_khmer_digits(key).split()))
    key = SYLLABLE_MARKS.sub(lambda marks: _normalize_marks(marks[0]), key)
    return REPEATED_MARK.sub("\\1", SHIFTER_LOOKALIKE.sub("\u17c9", key))


def build_search_terms(query: str) -> list[str]:
    """Split `query` into keys. A text matches if its key contains all of them."""
    return [term for word in query.split() if (term := build_search_key(word))]


@lru_cache(maxsize=1024)
def _normalize_marks(marks: str) -> str:
    ordered_marks = sorted(MARK.finditer(marks), key=lambda mark: mark.lastindex or 0)
    normalized = "".join(mark[0] for mark in ordered_marks)
    for pattern, replacement in SYLLABLE_REPLACEMENTS:
        normalized = pattern.sub(replacement, normalized)
    return normalized
