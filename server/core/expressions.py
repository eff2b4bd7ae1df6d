"""Query expressions that several apps share."""

from typing import Any

from django.db.models import Avg, DecimalField, Func, IntegerField, QuerySet, Subquery
from django.db.models.functions import Cast

from core.scores import SCORE_CATEGORIES

SCORE_FIELD: DecimalField = DecimalField(max_digits=2, decimal_places=1)


def build_count_subquery(rows: QuerySet[Any]) -> Subquery:
    """Count the correlated `rows`. Unlike `Count`, this adds no join or GROUP BY."""
    row_count = Func("pk", function="COUNT", output_field=IntegerField())
    return Subquery(rows.order_by().values(row_count=row_count))


def build_category_means(json_field_name: str) -> dict[str, Avg]:
    """Map each score category to the mean of that key of `json_field_name`."""
    return {
        category: Avg(Cast(f"{json_field_name}__{category}", SCORE_FIELD))
        for category in SCORE_CATEGORIES
    }
