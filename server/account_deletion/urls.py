from django.urls import path

from account_deletion import page_views, views

urlpatterns = [
    path("account", views.DeletableAccountView.as_view()),
    path("delete-account", page_views.request_deletion, name="account-deletion"),
    path("delete-account/confirm", page_views.confirm_deletion, name="account-deletion-confirm"),
]
