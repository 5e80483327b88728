import pytest

from mouy.drafts.language import detect_language


@pytest.mark.parametrize(
    ("texts", "expected_language"),
    [
        (["how much is the silk scarf?"], "en"),
        (["Hi bong, how much is it?"], "en"),
        (["How much is the ក្រមា?"], "en"),
        (["silk scarf ថ្លៃប៉ុន្មាន"], "km"),
        (["Silk scarf tlai ponman bong"], "km"),
        (["ថ្លៃប៉ុន្មាន", "Do you deliver?"], "en"),
        (["ថ្លៃប៉ុន្មាន", "ok"], "km"),
        (["A12?"], None),
    ],
)
def test_language_is_that_of_the_newest_identifiable_text(texts, expected_language):
    assert detect_language(texts) == expected_language
