from django.urls import path

from geocoding.views import ReverseView, SearchView

urlpatterns = [
    path("geo/search", SearchView.as_view()),
    path("geo/reverse", ReverseView.as_view()),
]
