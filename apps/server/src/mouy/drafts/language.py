import re
from collections.abc import Sequence

from mouy.core.search_key import build_search_key
from mouy.shops.models import Language

KHMER_LETTER = re.compile("[\u1780-\u17b3]")
# Neither list has nouns: sentences in both languages contain English product names.
ROMANISED_KHMER_WORD = re.compile(
    r"\b(?:th?l(?:ai|ay|ey)|[td]oml(?:ai|ay|ey)|p[ou]n?maa?n|man|mean|mian|ot|ort|ot?te|te|teh|"
    r"nih|nis|neng|ning|muo?y|mouy|moy|yo?r?k|som|soum|sok|ban|nov|nv|tov|tv|eng|ey|avey|"
    r"(?:kh?)?nho?m|jong|chong|chng|tinh|tenh|s[ou]+r?sdey|[ao]r?kun|por|poar|luy|d[ue]u?k|"
    r"oun|bong|bng|cha|jas?|bat|hery|haey|der|dae|tiet|teat|lok|louk|pel|khet)\b"
)
ENGLISH_WORD = re.compile(
    r"\b(?:how|much|many|what|when|where|which|is|are|do|does|can|could|would|will|have|has|the|"
    r"this|that|these|it|i|you|your|my|want|need|please|thanks?|any|in|for|and|with|of|still|"
    r"available|price|cost|deliver|delivery|hello|hi|good)\b"
)


def detect_language(texts: Sequence[str]) -> Language | None:
    """Return the language of the newest of `texts` that reveals one. "A12?" reveals none."""
    for search_key in map(build_search_key, reversed(texts)):
        khmer_word_count = len(ROMANISED_KHMER_WORD.findall(search_key))
        english_word_count = len(ENGLISH_WORD.findall(KHMER_LETTER.sub(" ", search_key)))
        # An English question can quote a Khmer product name.
        if KHMER_LETTER.search(search_key):
            khmer_word_count += 2
        if khmer_word_count or english_word_count:
            return "km" if khmer_word_count >= english_word_count else "en"
    return None
