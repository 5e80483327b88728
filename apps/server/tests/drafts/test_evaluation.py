from statistics import fmean

import pytest

from benchmarks.evaluate_drafts.cases import load_amount_cases
from benchmarks.evaluate_drafts.price_check import evaluate_price_check
from benchmarks.evaluate_drafts.retrieval import evaluate_retrieval
from mouy.drafts.price_check.amounts import extract_amounts


@pytest.fixture(scope="module")
def price_results():
    return evaluate_price_check()


def test_recall_is_at_least_95_percent():
    assert fmean(result.is_in_candidates for result in evaluate_retrieval()) >= 0.95


def test_amount_extraction_is_exact_on_at_least_95_percent():
    cases = load_amount_cases()

    assert fmean(extract_amounts(case.text) == case.expected_amounts for case in cases) >= 0.95


def test_price_check_flags_at_least_90_percent_of_wrong_prices(price_results):
    assert (
        fmean(result.is_flagged for result in price_results if not result.quote.is_correct) >= 0.9
    )


def test_price_check_flags_at_most_2_percent_of_right_prices(price_results):
    assert fmean(result.is_flagged for result in price_results if result.quote.is_correct) <= 0.02
