from django.contrib import admin
from django.urls import include, path

handler404 = "pages.views.render_not_found"
handler500 = "pages.views.render_server_error"

urlpatterns = [
    path("admin/", admin.site.urls),
    path("", include("core.urls")),
    path("", include("accounts.urls")),
    path("", include("geocoding.urls")),
    path("", include("properties.urls")),
    path("", include("visits.urls")),
    path("", include("listings.urls")),
    path("", include("reviews.urls")),
    path("", include("moderation.urls")),
    path("", include("agents.urls")),
    path("", include("opinion_requests.urls")),
    path("", include("partnerships.urls")),
    path("", include("seller_reports.urls")),
    path("", include("pages.urls")),
    path("", include("sharing.urls")),
    path("", include("account_deletion.urls")),
]
