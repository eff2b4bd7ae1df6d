from django.urls import path

from listings import views

urlpatterns = [
    path("claims", views.ClaimCreateView.as_view()),
    path("claims/<uuid:claim_id>", views.ClaimDetailView.as_view()),
    path("properties/<uuid:property_id>/listing", views.PropertyListingView.as_view()),
]
