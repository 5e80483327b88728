import regex

KHMER_DIGITS = str.maketrans("០១២៣៤៥៦៧៨៩", "0123456789")
COENG = "\u17d2"
GRAPHEME = regex.compile(r"\X")
INVISIBLE_CHARACTERS = regex.compile(r"\p{Format}")
UNSTORABLE_CHARACTERS = regex.compile(r"[\x00\p{Surrogate}]")


def convert_khmer_digits(text: str) -> str:
    return text.translate(KHMER_DIGITS)


def remove_invisible_characters(text: str) -> str:
    """Remove format characters such as U+200B, which a Khmer keyboard's space bar types."""
    return INVISIBLE_CHARACTERS.sub("", text)


def remove_unstorable_characters(text: str) -> str:
    """Remove NUL and lone surrogates, which PostgreSQL rejects."""
    return UNSTORABLE_CHARACTERS.sub("", text)


def truncate_text(text: str, max_length: int) -> str:
    """Cut on a grapheme boundary to at most `max_length` code points, the ellipsis included."""
    if len(text) <= max_length:
        return text
    *complete_graphemes, _ = GRAPHEME.findall(text[:max_length])
    return "".join(complete_graphemes).rstrip(COENG) + "…"
