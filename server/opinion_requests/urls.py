from django.urls import path

from opinion_requests.views import received, sent

urlpatterns = [
    path("requests", sent.SentRequestListView.as_view()),
    path("requests/agents", sent.AvailableAgentListView.as_view()),
    path("requests/counts", sent.RequestCountsView.as_view()),
    path("requests/options", sent.RequestOptionsView.as_view()),
    path("requests/<uuid:request_id>", sent.SentRequestDetailView.as_view()),
    path("requests/<uuid:request_id>/read", sent.ReplyReadView.as_view()),
    path("requests/received", received.InboxView.as_view()),
    path("requests/<uuid:request_id>/answer", received.RequestAnswerView.as_view()),
    path("requests/<uuid:request_id>/decline", received.RequestDeclineView.as_view()),
]
