from bisect import bisect_left

from mouy.conversations.models import build_message_search_key
from mouy.conversations.responses import MAX_SNIPPET_LENGTH, build_snippet
from mouy.core.text import GRAPHEME

LEADING_GRAPHEME_COUNT = 10


def build_excerpt(text: str, search_key: str) -> str:
    """Return a snippet of `text` that starts shortly before its last match of `search_key`."""
    if len(text) <= MAX_SNIPPET_LENGTH:
        return build_snippet(text)
    graphemes = GRAPHEME.findall(text)

    def is_after_match(index: int) -> bool:
        return search_key not in build_message_search_key("".join(graphemes[index:]))

    # Normalisation changes offsets, so the position in `text` is found by bisection.
    match_index = bisect_left(range(len(graphemes)), True, key=is_after_match) - 1
    start_index = max(0, match_index - LEADING_GRAPHEME_COUNT)
    prefix = "…" if start_index else ""
    return build_snippet(prefix + "".join(graphemes[start_index:]))
