"""Builds a listing's seller report from its published reviews."""

from collections import defaultdict
from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from itertools import accumulate
from uuid import UUID

from django.db.models import Avg, Count

from core.expressions import build_category_means
from core.scores import SCORE_CATEGORIES, round_score
from properties.models import Property
from properties.selectors import PropertyOrder, get_public_rank, list_nearby_properties
from reviews.models import Concern, Review


@dataclass(frozen=True)
class ScoreComparison:
    """A listing's average beside the mean of the other reviewed properties within a mile."""

    score: Decimal | None
    nearby_score: Decimal | None

    @property
    def difference(self) -> Decimal | None:
        if self.score is None or self.nearby_score is None:
            return None
        return self.score - self.nearby_score


@dataclass(frozen=True)
class ScoreHistoryPoint:
    """One review. `time_fraction` runs from 0 at the first review to 1 at the latest."""

    created_at: datetime
    time_fraction: float
    review_score: Decimal
    running_average: Decimal


@dataclass(frozen=True)
class PositiveSummary:
    text: str
    review_count: int


@dataclass(frozen=True)
class SellerReport:
    property: Property
    public_rank: dict[str, int] | None
    nearby_property_count: int
    overall: ScoreComparison
    categories: dict[str, ScoreComparison]
    score_history: list[ScoreHistoryPoint]
    positives: list[PositiveSummary]
    concerns: list[Concern]
    answered_concern_count: int


def build_seller_report(listing: Property) -> SellerReport:
    reviews = list(
        Review.objects.filter_published()
        .filter(property=listing)
        .prefetch_details()
        .order_by("created_at", "id")
    )
    concerns = [concern for review in reversed(reviews) for concern in review.concerns.all()]
    category_averages = listing.category_averages or {}

    nearby_properties = list_nearby_properties(center=listing, order=PropertyOrder.SCORE)
    nearby = nearby_properties.exclude(pk=listing.pk).aggregate(
        property_count=Count("*"),
        overall=Avg("avg_score"),
        **build_category_means("category_averages"),
    )

    return SellerReport(
        property=listing,
        public_rank=get_public_rank(listing),
        nearby_property_count=nearby["property_count"],
        overall=_compare_scores(listing.avg_score, nearby["overall"]),
        categories={
            name: _compare_scores(category_averages.get(name), nearby[name])
            for name in SCORE_CATEGORIES
        },
        score_history=_build_score_history(reviews),
        positives=_summarize_positives(reviews),
        concerns=concerns,
        answered_concern_count=sum(concern.answer is not None for concern in concerns),
    )


def _compare_scores(score: Decimal | float | None, nearby_mean: Decimal | None) -> ScoreComparison:
    return ScoreComparison(
        score=None if score is None else round_score(Decimal(score)),
        nearby_score=None if nearby_mean is None else round_score(nearby_mean),
    )


def _build_score_history(reviews: list[Review]) -> list[ScoreHistoryPoint]:
    """`reviews` is in chronological order."""
    if not reviews:
        return []
    start_time = reviews[0].created_at
    duration = reviews[-1].created_at - start_time
    totals = accumulate(review.computed_score for review in reviews)
    return [
        ScoreHistoryPoint(
            created_at=review.created_at,
            time_fraction=(review.created_at - start_time) / duration if duration else 0,
            review_score=review.computed_score,
            running_average=round_score(total / review_count),
        )
        for review_count, (review, total) in enumerate(zip(reviews, totals, strict=True), start=1)
    ]


def _summarize_positives(reviews: list[Review]) -> list[PositiveSummary]:
    """Merge positives that differ only in case, spacing or end punctuation, most common first."""
    first_spellings: dict[str, str] = {}
    review_ids: defaultdict[str, set[UUID]] = defaultdict(set)
    for review in reviews:
        for text in review.positives:
            key = " ".join(text.casefold().split()).rstrip(".!")
            first_spellings.setdefault(key, text)
            review_ids[key].add(review.id)
    summaries = [
        PositiveSummary(text, len(review_ids[key])) for key, text in first_spellings.items()
    ]
    return sorted(summaries, key=lambda summary: -summary.review_count)
