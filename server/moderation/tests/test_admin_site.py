import pytest
from django.contrib import admin
from django.contrib.admin.models import LogEntry

from accounts.tests.clients import create_staff_client
from accounts.tests.factories import AgentFactory, BuyerFactory
from listings.tests.factories import ListingClaimFactory
from moderation.tests.calls import post_report
from reviews.tests.factories import ConcernFactory, ReviewFactory

pytestmark = pytest.mark.django_db


def test_admin_exposes_no_visits_photos_or_requests():
    model_labels = {model._meta.label for model in admin.site._registry}

    assert model_labels == {
        "accounts.AgentProfile",
        "accounts.User",
        "admin.LogEntry",
        "auth.Group",
        "listings.ListingClaim",
        "reviews.Review",
    }


def test_index_page_counts_each_queue():
    AgentFactory(agent_profile__verified=False)
    AgentFactory(agent_profile__verified=False, agent_profile__is_licence_rejected=True)
    ListingClaimFactory.create_batch(2, status="pending")
    ReviewFactory.create_batch(3, status="hidden")

    html = create_staff_client().get("/admin/").text

    assert "<strong>1</strong> Agents to verify" in html
    assert "<strong>2</strong> Claims to decide" in html
    assert "<strong>3</strong> Reported or hidden reviews" in html


def test_staff_without_permissions_see_no_queue():
    response = create_staff_client(is_superuser=False).get("/admin/")

    assert "Claims to decide" not in response.text


def test_staff_without_permissions_cannot_remove_a_review():
    client = create_staff_client(is_superuser=False)

    response = client.post(f"/admin/reviews/review/{ReviewFactory().id}/actions/remove/")

    assert response.status_code == 403


def test_review_page_shows_the_reason_but_not_the_reporter():
    review, reporter = ReviewFactory(), BuyerFactory(display_name="Riley Chen")
    post_report(reporter, review, reason="misinformation")

    html = create_staff_client().get(f"/admin/reviews/review/{review.id}/change/").text

    assert "False or misleading" in html
    assert "Riley Chen" not in html
    assert str(reporter.id) not in html


@pytest.mark.parametrize("path", ["/admin/reviews/review/", "/admin/reviews/review/{id}/change/"])
def test_markup_in_a_review_shows_as_text(path):
    markup = "<script>alert('review')</script>"
    review = ReviewFactory(body=markup, positives=[markup], author__display_name=markup)
    ConcernFactory(review=review, text=markup, answer=markup)

    html = create_staff_client().get(path.format(id=review.id)).text

    assert "&lt;script&gt;alert(" in html
    assert markup not in html


@pytest.mark.parametrize("operation", ["change", "delete"])
@pytest.mark.parametrize(
    ("model_path", "create_row"),
    [("reviews/review", ReviewFactory), ("listings/listingclaim", ListingClaimFactory)],
)
def test_forms_cannot_bypass_the_services(model_path, create_row, operation):
    response = create_staff_client().post(f"/admin/{model_path}/{create_row().id}/{operation}/")

    assert response.status_code == 403


def test_audit_trail_names_the_moderator_action_and_target():
    review = ReviewFactory(property__address="731 Ashbury St")
    moderator_client = create_staff_client(display_name="Mina Park")
    moderator_client.post(f"/admin/reviews/review/{review.id}/actions/remove/")

    html = create_staff_client().get("/admin/admin/logentry/").text

    assert ">Mina Park<" in html
    assert ">Remove<" in html
    assert ">Review of 731 Ashbury St<" in html


@pytest.mark.parametrize("operation", ["change", "delete"])
def test_audit_trail_is_read_only(operation):
    client = create_staff_client()
    client.post(f"/admin/reviews/review/{ReviewFactory().id}/actions/remove/")

    response = client.post(f"/admin/admin/logentry/{LogEntry.objects.get().id}/{operation}/")

    assert response.status_code == 403
