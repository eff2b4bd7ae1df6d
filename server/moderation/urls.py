from django.urls import path

from moderation import views

urlpatterns = [
    path("reviews/<uuid:review_id>/report", views.ReviewReportView.as_view()),
    path("reviews/<uuid:review_id>/block", views.ReviewBlockView.as_view()),
    path("blocks", views.BlockListView.as_view()),
    path("blocks/<uuid:block_id>", views.BlockDetailView.as_view()),
]
