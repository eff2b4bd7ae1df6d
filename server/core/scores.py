"""The score categories and their mean, shared by visits and reviews."""

from collections.abc import Collection, Mapping
from decimal import ROUND_HALF_UP, Decimal

SCORE_CATEGORIES = ("layout", "condition", "light", "location", "value")
MIN_SCORE = 1
MAX_SCORE = 5


def round_score(score: Decimal) -> Decimal:
    return score.quantize(Decimal("0.1"), rounding=ROUND_HALF_UP)


def compute_mean_score(values: Collection[int]) -> Decimal:
    return round_score(Decimal(sum(values)) / len(values))


def compute_score(
    scores: Mapping[str, int | None], overall_override: int | None = None
) -> Decimal | None:
    """Return `overall_override` if set, else the mean of the non-null `scores`, else None."""
    if overall_override is not None:
        return round_score(Decimal(overall_override))
    values = [value for value in scores.values() if value is not None]
    return compute_mean_score(values) if values else None
