from django.urls import path

from accounts.views import account, auth

urlpatterns = [
    path("auth/guest", auth.GuestView.as_view()),
    path("auth/code", auth.CodeView.as_view()),
    path("auth/register", auth.RegisterView.as_view()),
    path("auth/upgrade", auth.UpgradeView.as_view()),
    path("auth/login", auth.LoginView.as_view()),
    path("auth/password-reset", auth.PasswordResetView.as_view()),
    path("auth/refresh", auth.RefreshView.as_view()),
    path("auth/logout", auth.LogoutView.as_view()),
    path("contact", account.ContactView.as_view()),
]
