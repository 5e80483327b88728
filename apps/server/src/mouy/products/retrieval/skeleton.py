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
REPEATED_SOUND = re.compile(r"(.)\1+")


def build_skeleton(search_key: str) -> str:
    """Drop vowels, h and y, which romanised Khmer spells inconsistently."""
    sounds = "".join(SOUNDS_BY_SPELLING[spelling] for spelling in SPELLING.findall(search_key))
    return REPEATED_SOUND.sub(r"\1", sounds)
