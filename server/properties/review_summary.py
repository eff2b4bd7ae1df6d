from decimal import Decimal

from properties.models import Property


def save_review_summary(
    *,
    locked_property: Property,
    review_count: int,
    avg_score: Decimal | None,
    category_averages: dict[str, float] | None,
) -> None:
    """Store the summary of the published reviews of a property whose row the caller has locked."""
    locked_property.review_count = review_count
    locked_property.avg_score = avg_score
    locked_property.category_averages = category_averages
    locked_property.save(update_fields=["review_count", "avg_score", "category_averages"])
