from django.urls import path

from pages import views

urlpatterns = [
    path("terms", views.render_policy, {"template_name": "pages/terms.html"}, name="terms"),
    path("privacy", views.render_policy, {"template_name": "pages/privacy.html"}, name="privacy"),
]
