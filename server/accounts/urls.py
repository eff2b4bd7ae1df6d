from django.urls import path

from accounts import views

urlpatterns = [
    path("auth/guest", views.GuestView.as_view()),
    path("auth/refresh", views.RefreshView.as_view()),
    path("account", views.AccountView.as_view()),
]
