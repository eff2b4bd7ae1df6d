from django.urls import path

from moderation.views import BlockDetailView, BlockListView, ReviewBlockView, ReviewReportView

urlpatterns = [
    path("reviews/<uuid:review_id>/report", ReviewReportView.as_view()),
    path("reviews/<uuid:review_id>/block", ReviewBlockView.as_view()),
    path("blocks", BlockListView.as_view()),
    path("blocks/<uuid:block_id>", BlockDetailView.as_view()),
]
