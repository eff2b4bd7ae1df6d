from django.urls import path, re_path

from sharing import page_views, views
from visits.photo_files import PhotoSize

urlpatterns = [
    path("shares", views.ShareLinkListView.as_view()),
    path("shares/<slug:token>", views.ShareLinkDetailView.as_view()),
    path("share/<slug:token>", page_views.render_share_page, name="share-page"),
    path(
        "share/<slug:token>/visits/<uuid:visit_id>",
        page_views.render_shortlist_visit,
        name="shared-visit",
    ),
    path(
        "share/<slug:token>/photos/<uuid:photo_id>",
        page_views.serve_shared_photo,
        {"size": PhotoSize.FULL},
        name="shared-photo",
    ),
    path(
        "share/<slug:token>/thumbnails/<uuid:photo_id>",
        page_views.serve_shared_photo,
        {"size": PhotoSize.THUMBNAIL},
        name="shared-thumbnail",
    ),
    # A malformed link is an unknown link.
    re_path(r"^share/", page_views.render_unavailable_page),
]
