from django.db.models import Avg, Count, DecimalField
from django.db.models.functions import Cast

from core.scores import SCORE_CATEGORIES, round_score
from properties.models import Property
from properties.review_summary import save_review_summary
from reviews.models import Review

SCORE_FIELD: DecimalField = DecimalField(max_digits=2, decimal_places=1)


def refresh_review_summary(*, locked_property: Property) -> None:
    """Recount the published reviews of a property whose row the caller has locked."""
    reviews = Review.objects.filter_published().filter(property=locked_property)
    totals = reviews.aggregate(
        review_count=Count("id"),
        avg_score=Avg("computed_score"),
        **{name: Avg(Cast(f"scores__{name}", SCORE_FIELD)) for name in SCORE_CATEGORIES},
    )
    if totals["review_count"] == 0:
        avg_score = category_averages = None
    else:
        avg_score = round_score(totals["avg_score"])
        category_averages = {name: float(round_score(totals[name])) for name in SCORE_CATEGORIES}

    save_review_summary(
        locked_property=locked_property,
        review_count=totals["review_count"],
        avg_score=avg_score,
        category_averages=category_averages,
    )
