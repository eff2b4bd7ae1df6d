from django.urls import path

from reviews.views import listings, reviews

urlpatterns = [
    path("reviews", reviews.ReviewCreateView.as_view()),
    path("reviews/<uuid:review_id>", reviews.ReviewDetailView.as_view()),
    path("reviews/<uuid:review_id>/read", reviews.ReviewReadView.as_view()),
    path("properties/<uuid:property_id>/reviews", reviews.PropertyReviewListView.as_view()),
    path("account/reviews", reviews.OwnReviewListView.as_view()),
    path("listings", listings.ListingListView.as_view()),
    path("concerns/unanswered", listings.UnansweredConcernListView.as_view()),
    path("concerns/<uuid:concern_id>/answer", listings.ConcernAnswerView.as_view()),
]
