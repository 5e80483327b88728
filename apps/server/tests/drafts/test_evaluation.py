from statistics import fmean

import pytest

from benchmarks.evaluate_drafts.dataset import CURRENCIES_BY_DATASET, Dataset
from benchmarks.evaluate_drafts.generated_replies import evaluate_generated_replies
from benchmarks.evaluate_drafts.labelled_texts import (
    evaluate_amount_extraction,
    evaluate_labelled_replies,
)
from benchmarks.evaluate_drafts.retrieval import evaluate_retrieval


@pytest.fixture(scope="module", params=CURRENCIES_BY_DATASET)
def dataset(request):
    return Dataset(request.param)


@pytest.fixture(scope="module")
def price_results():
    return evaluate_generated_replies(Dataset("fashion-shop"))


def calculate_flagged_ratio(results, is_correct):
    return fmean(result.is_flagged for result in results if result.quote.is_correct == is_correct)


def test_recall_is_at_least_95_percent(dataset):
    assert fmean(result.is_in_candidates for result in evaluate_retrieval(dataset)) >= 0.95


def test_amount_extraction_is_exact_on_at_least_95_percent(dataset):
    assert fmean(evaluate_amount_extraction(dataset).values()) >= 0.95


def test_price_check_is_exact_on_at_least_90_percent_of_labelled_replies(dataset):
    assert fmean(evaluate_labelled_replies(dataset).values()) >= 0.9


def test_price_check_flags_at_least_90_percent_of_wrong_prices(price_results):
    assert calculate_flagged_ratio(price_results, is_correct=False) >= 0.9


def test_price_check_flags_at_most_2_percent_of_right_prices(price_results):
    assert calculate_flagged_ratio(price_results, is_correct=True) <= 0.02
