"""The part of a review that its author writes."""

from dataclasses import dataclass

from core.errors import ConflictError
from core.scores import compute_mean_score
from reviews.models import Concern, Review


@dataclass(frozen=True)
class ReviewContent:
    scores: dict[str, int]
    body: str
    positives: list[str]
    concern_texts: list[str]


def read_content(review: Review) -> ReviewContent:
    return ReviewContent(
        scores=review.scores,
        body=review.body,
        positives=review.positives,
        concern_texts=[concern.text for concern in review.concerns.all()],
    )


def save_content(review: Review, content: ReviewContent) -> None:
    review.scores = content.scores
    review.computed_score = compute_mean_score(content.scores.values())
    review.body = content.body
    review.positives = content.positives
    review.save()
    _replace_concerns(review, content.concern_texts)


def _replace_concerns(review: Review, texts: list[str]) -> None:
    """Keep each concern whose text is unchanged, and replace the others.

    A reworded concern gets a new id, so an answer written for the old text cannot attach to it.
    """
    # Answered concerns come first, so that they match before an unanswered duplicate does.
    unmatched_concerns = sorted(review.concerns.all(), key=lambda item: item.answer is None)
    concerns = []
    for index, text in enumerate(texts):
        concern = next((item for item in unmatched_concerns if item.text == text), None)
        if concern is None:
            concern = Concern(review=review, text=text)
        else:
            unmatched_concerns.remove(concern)
        concern.index = index
        concerns.append(concern)

    if any(concern.answer is not None for concern in unmatched_concerns):
        raise ConflictError(
            "answered_concern_changed", "`concerns` must keep the text of every answered concern."
        )
    review.concerns.filter(id__in=[concern.id for concern in unmatched_concerns]).delete()
    Concern.objects.bulk_create(
        concerns, update_conflicts=True, unique_fields=["id"], update_fields=["index"]
    )
