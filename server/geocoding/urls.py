from django.urls import path

from geocoding import views

urlpatterns = [
    path("geo/search", views.SearchView.as_view()),
    path("geo/reverse", views.ReverseView.as_view()),
]
