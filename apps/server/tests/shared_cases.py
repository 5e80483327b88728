import json
from pathlib import Path

CASES_DIRECTORY = Path(__file__).parents[3] / "test-cases"


def load_cases(file_name):
    """Read a file of cases that the app's Jest tests also run."""
    return json.loads((CASES_DIRECTORY / file_name).read_text(encoding="utf-8"))


def get_case_name(case):
    return case["name"]
