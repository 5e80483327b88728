"""Consonant skeletons, which match words across scripts: ក្រមា and "krama" are both "krm"."""

import re

KHMER_CONSONANTS_BY_SOUND = {
    "k": "កខគឃ",
    "g": "ង",
    "j": "ចឆជឈ",
    "n": "ញណន",
    "t": "ដឋឌឍតថទធ",
    "p": "បផពភ",
    "m": "ម",
    "r": "រឫឬ",
    "l": "លឡឭឮ",
    "v": "វ",
    "s": "ស",
}
SOUNDS_BY_SPELLING = {
    **{letter: sound for sound, letters in KHMER_CONSONANTS_BY_SOUND.items() for letter in letters},
    **{sound: sound for sound in KHMER_CONSONANTS_BY_SOUND},
    **{"ng": "g", "ch": "j", "ce": "s", "ci": "s", "c": "k", "g": "k", "q": "k"},
    **{"b": "p", "d": "t", "f": "v", "w": "v", "x": "s", "z": "s"},
}
SPELLING = re.compile("|".join(sorted(SOUNDS_BY_SPELLING, key=len, reverse=True)))
REPEATED_CONSONANT = re.compile(r"([a-z])\1+")
# An r after a vowel is silent.
VOWELS = re.compile("[aeiouy]+(?:r(?![aeiouy]))?")
SPELLING_OR_SEPARATOR = re.compile(f"{SPELLING.pattern}|[_ ]")


def build_skeleton(search_key: str) -> str:
    """Drop vowels, h and y, which romanised Khmer spells inconsistently."""
    sounds = "".join(SOUNDS_BY_SPELLING[spelling] for spelling in SPELLING.findall(search_key))
    return REPEATED_CONSONANT.sub(r"\1", sounds)


def build_sound_key(latin_text: str) -> str:
    """Keep the positions of the vowels: "tuk khmum" and "tirk kmom" are both "t_k km_m"."""
    spellings = SPELLING_OR_SEPARATOR.findall(VOWELS.sub("_", latin_text))
    sounds = "".join(SOUNDS_BY_SPELLING.get(spelling, spelling) for spelling in spellings)
    return REPEATED_CONSONANT.sub(r"\1", sounds)
