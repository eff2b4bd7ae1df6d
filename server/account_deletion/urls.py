from django.urls import path

from account_deletion.page_views import confirm_deletion, request_deletion
from account_deletion.views import DeletableAccountView

urlpatterns = [
    path("account", DeletableAccountView.as_view()),
    path("delete-account", request_deletion, name="account-deletion"),
    path("delete-account/confirm", confirm_deletion, name="account-deletion-confirm"),
]
