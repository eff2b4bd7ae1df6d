from django.urls import path

from listings.views import ClaimDetailView, ClaimListView, PropertyListingView

urlpatterns = [
    path("claims", ClaimListView.as_view()),
    path("claims/<uuid:claim_id>", ClaimDetailView.as_view()),
    path("properties/<uuid:property_id>/listing", PropertyListingView.as_view()),
]
