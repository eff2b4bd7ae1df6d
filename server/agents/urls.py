from django.urls import path

from agents.views import follows

urlpatterns = [
    path("follows", follows.FollowListView.as_view()),
    path("follows/<uuid:agent_id>", follows.FollowView.as_view()),
]
