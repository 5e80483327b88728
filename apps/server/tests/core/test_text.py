import pytest

from mouy.core.text import remove_unstorable_characters, truncate_text


@pytest.mark.parametrize(
    ("text", "max_length", "expected"),
    [
        ("scarf", 5, "scarf"),
        ("scarves", 5, "scar…"),
        ("អាវស្ត្រីថ្មី", 7, "អាវ…"),
        ("អាវស្ត្រីថ្មី", 10, "អាវស្ត្រី…"),
    ],
)
def test_text_is_truncated_on_a_grapheme_boundary(text, max_length, expected):
    assert truncate_text(text, max_length) == expected


def test_nul_and_lone_surrogates_are_removed():
    assert remove_unstorable_characters("a\x00b\ud83dក") == "abក"
