from django.urls import path

from visits import views

urlpatterns = [
    path("visits", views.VisitListView.as_view()),
    path("visits/manifest", views.VisitManifestView.as_view()),
    path("visits/order", views.VisitOrderView.as_view()),
    path("visits/<uuid:visit_id>", views.VisitDetailView.as_view()),
    path("photos", views.PhotoUploadView.as_view()),
    path("photos/<uuid:photo_id>", views.PhotoDetailView.as_view()),
]
