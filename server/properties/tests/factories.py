from decimal import Decimal

import factory

from core.scores import SCORE_CATEGORIES
from properties.models import Property
from properties.review_summary import save_review_summary


class PropertyFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Property

    address = factory.Sequence(lambda index: f"{700 + index} Ashbury St")
    city = "San Francisco"
    region = "CA"
    postcode = "94117"
    lat = 37.7684
    lng = -122.4463


def set_review_count(saved_property, review_count, avg_score="4.0"):
    """Summarize `review_count` reviews, as the reviews app does after each change."""
    save_review_summary(
        locked_property=saved_property,
        review_count=review_count,
        avg_score=Decimal(avg_score) if review_count else None,
        category_averages=dict.fromkeys(SCORE_CATEGORIES, float(avg_score))
        if review_count
        else None,
    )


def create_reviewed_property(avg_score="4.0", **fields):
    reviewed_property = PropertyFactory(**fields)
    set_review_count(reviewed_property, 1, avg_score)
    return reviewed_property
