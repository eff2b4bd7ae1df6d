from django.urls import path

from agents.views import directory, feed, follows, stats

urlpatterns = [
    path("agents", directory.AgentListView.as_view()),
    path("agents/suggestions", directory.AgentSuggestionsView.as_view()),
    path("agents/<uuid:agent_id>", directory.AgentDetailView.as_view()),
    path("agents/<uuid:agent_id>/reviews", directory.AgentReviewListView.as_view()),
    path("feed", feed.FeedView.as_view()),
    path("follows", follows.FollowListView.as_view()),
    path("follows/<uuid:agent_id>", follows.FollowDetailView.as_view()),
    path("stats", stats.StatsView.as_view()),
    path("stats/reviews", stats.ReviewStatsListView.as_view()),
]
