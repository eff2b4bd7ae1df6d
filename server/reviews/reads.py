from django.db import transaction
from django.db.models import F
from django.utils import timezone

from accounts.hashing import compute_keyed_hash
from reviews.models import Review, ReviewRead


@transaction.atomic
def record_read(*, review: Review, reader_id: str) -> None:
    """Count one read per UTC day by `reader_id`, a user id or a client IP address."""
    if reader_id == str(review.author_id):
        return
    published_review = Review.objects.filter_published().filter(id=review.id)
    # The lock keeps a concurrent deletion from removing the review before the read is stored.
    if not published_review.select_for_update(no_key=True).exists():
        return

    day = timezone.now().date()
    # The key differs for each review and day, so stored reads cannot be linked to one reader.
    reader_key = compute_keyed_hash("reader_key", f"{review.id}:{day}:{reader_id}")
    _, is_created = ReviewRead.objects.get_or_create(review=review, day=day, reader_key=reader_key)
    if is_created:
        published_review.update(read_count=F("read_count") + 1)
