from django.urls import path

from properties.views import (
    DuplicatePropertyListView,
    NearbyPropertyListView,
    PropertyCollectionView,
    PropertyDetailView,
)

urlpatterns = [
    path("properties", PropertyCollectionView.as_view()),
    path("properties/nearby", NearbyPropertyListView.as_view()),
    path("properties/duplicates", DuplicatePropertyListView.as_view()),
    path("properties/<uuid:property_id>", PropertyDetailView.as_view()),
]
