from django.urls import path

from sharing.page_views import render_share_page
from sharing.views import ShareLinkDetailView, ShareLinkListView

urlpatterns = [
    path("shares", ShareLinkListView.as_view()),
    path("shares/<slug:token>", ShareLinkDetailView.as_view()),
    path("share/<slug:token>", render_share_page, name="share-page"),
]
