from listings.models import ClaimStatus
from live_updates.events import EventType, publish_event
from reviews.models import Review


def publish_review_events(review: Review) -> None:
    """Tell the listing agent, the author and the author's followers that `review` changed."""
    approved_claims = review.property.claims.filter(status=ClaimStatus.APPROVED)
    publish_event(
        event_type=EventType.LISTINGS, user_ids=approved_claims.values_list("agent", flat=True)
    )
    if review.author is not None:
        follower_ids = review.author.followers.values_list("follower", flat=True)
        publish_event(event_type=EventType.REVIEWS, user_ids=[review.author.id])
        publish_event(event_type=EventType.FEED, user_ids=follower_ids)
