from django.urls import path

from core import views

urlpatterns = [path("health", views.HealthView.as_view())]
