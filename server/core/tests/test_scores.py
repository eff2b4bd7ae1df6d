import json
from decimal import Decimal
from pathlib import Path

import pytest

from core.scores import SCORE_CATEGORIES, compute_score

# The app's computeScore runs the same table.
SCORE_CASES = json.loads(
    Path(__file__).with_name("score_cases.json").read_text(), parse_float=Decimal
)


@pytest.mark.parametrize("case", SCORE_CASES, ids=lambda case: case["name"])
def test_computed_score_matches_the_shared_case(case):
    scores = dict(zip(SCORE_CATEGORIES, case["scores"], strict=True))

    assert compute_score(scores, case["override"]) == case["expected"]
