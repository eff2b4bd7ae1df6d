"""Publishes the fictional reviews in review_texts/, with their answers, reports and reads."""

import tomllib
import uuid
from datetime import timedelta
from pathlib import Path
from typing import Any

from django.utils import timezone

from accounts.models import Role, User
from accounts.public_names import GUEST_NAME
from core.scores import SCORE_CATEGORIES
from dev.seed.accounts import get_demo_user
from dev.seed.properties import get_demo_property
from listings.models import ClaimStatus
from moderation.services import report_review
from reviews.content import ReviewContent
from reviews.models import Review, ReviewRead
from reviews.services import answer_concern, create_review

TEXT_DIRECTORY = Path(__file__).with_name("review_texts")
ANSWER_DELAY = timedelta(hours=22)
# Monday to Sunday: reading peaks around the weekend's open houses.
WEEKDAY_READ_FACTORS = (0.7, 0.5, 0.6, 0.9, 1.3, 1.4, 1.1)
DAILY_READ_DECAY = 0.3


def seed_reviews() -> None:
    for path in sorted(TEXT_DIRECTORY.glob("*.toml")):
        for entry in tomllib.loads(path.read_text(encoding="utf-8"))["reviews"]:
            review = publish_entry(entry)
            add_answers(review, entry.get("answers", []))
            add_read_history(review, first_day_read_count=entry.get("first_day_reads", 3))
            for first_name, reason in entry.get("reports", {}).items():
                report_review(
                    reporter=get_demo_user(first_name), review_id=review.id, reason=reason
                )


def publish_entry(entry: dict[str, Any]) -> Review:
    review = create_review(
        author=resolve_author(entry["author"]),
        review_id=uuid.uuid4(),
        property_id=get_demo_property(entry["address"]).id,
        content=ReviewContent(
            scores=dict(zip(SCORE_CATEGORIES, entry["scores"], strict=True)),
            body=entry["body"],
            positives=entry.get("positives", []),
            concern_texts=entry.get("concerns", []),
        ),
        client_ip="192.0.2.1",
    )
    review.created_at = timezone.now() - timedelta(days=entry["age_days"])
    review.save(update_fields=["created_at"])
    return review


def resolve_author(first_name: str) -> User:
    if first_name == "guest":
        return User.objects.create(display_name=GUEST_NAME, role=Role.GUEST)
    return get_demo_user(first_name)


def add_answers(review: Review, answers: list[str]) -> None:
    """Answer the first concerns of `review`, in order, as its property's listing agent."""
    for concern, answer in zip(review.concerns.all(), answers, strict=False):
        agent = review.property.claims.get(status=ClaimStatus.APPROVED).agent
        answer_concern(agent=agent, concern_id=concern.id, answer=answer)
    review.concerns.exclude(answer=None).update(answered_at=review.created_at + ANSWER_DELAY)


def add_read_history(review: Review, first_day_read_count: int) -> None:
    """Insert reads for each day since publication. `record_read` can count only today's."""
    first_day = review.created_at.date()
    reads: list[ReviewRead] = []
    for age_days in range((timezone.now().date() - first_day).days + 1):
        day = first_day + timedelta(days=age_days)
        factor = WEEKDAY_READ_FACTORS[day.weekday()] / (1 + age_days * DAILY_READ_DECAY)
        reads.extend(
            ReviewRead(review=review, day=day, reader_key=f"demo-{index}")
            for index in range(round(first_day_read_count * factor))
        )
    ReviewRead.objects.bulk_create(reads)
    review.read_count = len(reads)
    review.save(update_fields=["read_count"])
