from uuid import uuid4

import pytest

from mouy.products.retrieval.index import ProductIndex

NAMES = [
    "Silk scarf gift box",
    "Silk scarf",
    "Cotton scarf",
    "Red dress",
    "Waterproof mascara",
    "ក្រមាខ្មែរ",
    "អាវយឺត A12",
    "អាវយឺត A120",
    "ស្បែកជើងកែង",
    "ទឹកអប់ផ្កាម្លិះ",
]


def retrieve_names(texts, names=NAMES):
    """Return the names of the candidates and of the products under discussion."""
    names_by_id = {uuid4(): name for name in names}
    retrieval = ProductIndex(names_by_id).retrieve_products(texts)
    return (
        [names_by_id[product_id] for product_id in retrieval.candidate_ids],
        [names_by_id[product_id] for product_id in retrieval.discussed_ids],
    )


@pytest.mark.parametrize(
    ("texts", "expected_names"),
    [
        pytest.param(["How much is the SILK SCARF?"], ["Silk scarf"], id="exact name"),
        pytest.param(["2 maskara"], ["Waterproof mascara"], id="typo"),
        pytest.param(["ក្រមាមួយថ្លៃប៉ុន្មាន"], ["ក្រមាខ្មែរ"], id="unspaced Khmer"),
        pytest.param(["សែ្បក\u200bជេីងថ្លៃប៉ុន្មាន"], ["ស្បែកជើងកែង"], id="encoding variant"),
        pytest.param(["យកa-១២មួយ"], ["អាវយឺត A12"], id="product code"),
        pytest.param(["sbek jerng tlai ponman"], ["ស្បែកជើងកែង"], id="romanised Khmer"),
        pytest.param(["any perfumes?"], ["ទឹកអប់ផ្កាម្លិះ"], id="English for a Khmer name"),
        pytest.param(["រ៉ូបថ្លៃប៉ុន្មាន"], ["Red dress"], id="Khmer for an English name"),
        pytest.param(["silk scarf?", "$12", "and in red?"], ["Silk scarf"], id="follow-up"),
        pytest.param(["silk scarf?", "a dress?"], ["Red dress", "Silk scarf"], id="newest first"),
        pytest.param(["hello, are you open today?"], [], id="greeting"),
        pytest.param(["", "👍"], [], id="no words"),
    ],
)
def test_named_products_are_under_discussion(texts, expected_names):
    _, discussed_names = retrieve_names(texts)

    assert discussed_names == expected_names


def test_unlisted_romanisation_matches_by_sound():
    _, discussed_names = retrieve_names(["tirk kmom mean ot"], [*NAMES, "Wild honey"])

    assert discussed_names == ["Wild honey"]


def test_general_word_mentions_short_and_long_names():
    _, discussed_names = retrieve_names(["មានខ្នើយអត់"], [*NAMES, "ខ្នើយឱប", "ខ្នើយកៅស៊ូធម្មជាតិ"])

    assert discussed_names == ["ខ្នើយឱប", "ខ្នើយកៅស៊ូធម្មជាតិ"]


@pytest.mark.parametrize("text", ["Your phone number please", "សុំលេខទូរស័ព្ទបង"])
def test_request_for_a_phone_number_mentions_no_phone_goods(text):
    _, discussed_names = retrieve_names([text], [*NAMES, "Phone case"])

    assert discussed_names == []


def test_small_catalogue_is_included_whole():
    candidate_names, _ = retrieve_names(["hello"])

    assert sorted(candidate_names) == sorted(NAMES)


def test_large_catalogue_gives_twenty_candidates():
    candidate_names, _ = retrieve_names(["scarf"], NAMES * 5)

    assert len(candidate_names) == 20


def test_exact_name_outranks_many_longer_names():
    candidate_names, _ = retrieve_names(["silk scarf"], ["Silk scarf set"] * 30 + ["Silk scarf"])

    assert candidate_names[0] == "Silk scarf"


def test_empty_catalogue_gives_no_products():
    assert retrieve_names(["silk scarf"], []) == ([], [])
