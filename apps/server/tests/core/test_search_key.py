import pytest
from hypothesis import given, seed
from hypothesis import strategies as st

from mouy.core.search_key import build_search_key, build_search_terms
from tests.shared_cases import get_case_name, load_cases

CASES = load_cases("search-key.json")


@pytest.mark.parametrize("case", CASES["keys"], ids=get_case_name)
def test_search_key_matches_the_shared_case(case):
    assert build_search_key(case["text"]) == case["expected"]


@pytest.mark.parametrize("case", CASES["terms"])
def test_search_terms_match_the_shared_case(case):
    assert build_search_terms(case["query"]) == case["expected"]


@seed(1)
@given(marks=st.permutations(["\u17d2\u1789", "\u17bb", "\u17c6", "\u200b"]))
def test_key_does_not_depend_on_the_typing_order_of_marks(marks):
    assert build_search_key("ខ" + "".join(marks)) == "ខ្ញុំ"
