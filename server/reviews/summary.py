from django.db.models import Avg, Count

from core.expressions import build_category_means
from core.scores import SCORE_CATEGORIES, round_score
from properties.models import Property
from properties.review_summary import save_review_summary
from reviews.models import Review


def refresh_review_summary(*, locked_property: Property) -> None:
    """Recount the published reviews of a property whose row the caller has locked."""
    reviews = Review.objects.filter_published().filter(property=locked_property)
    totals = reviews.aggregate(
        review_count=Count("id"),
        avg_score=Avg("computed_score"),
        **build_category_means("scores"),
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
