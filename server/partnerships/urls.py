from django.urls import path

from partnerships import views

urlpatterns = [
    path("partnership", views.PartnershipView.as_view()),
    path("partnership/invitation", views.InvitationView.as_view()),
    path("partnership/invitation/preview", views.InvitationPreviewView.as_view()),
    path("partnership/invitation/accept", views.InvitationAcceptanceView.as_view()),
    path("partnership/visits", views.PartnerVisitListView.as_view()),
    path("partnership/photos/<uuid:photo_id>", views.PartnerPhotoView.as_view()),
    path("partnership/reveals", views.ScoreRevealView.as_view()),
]
