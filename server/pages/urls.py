from django.urls import path

from pages.views import render_policy

urlpatterns = [
    path("terms", render_policy, {"template_name": "pages/terms.html"}, name="terms"),
    path("privacy", render_policy, {"template_name": "pages/privacy.html"}, name="privacy"),
]
