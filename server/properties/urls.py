from django.urls import path

from properties import views

urlpatterns = [
    path("properties", views.PropertyCollectionView.as_view()),
    path("properties/nearby", views.NearbyPropertyListView.as_view()),
    path("properties/duplicates", views.DuplicatePropertyListView.as_view()),
    path("properties/<uuid:property_id>", views.PropertyDetailView.as_view()),
]
