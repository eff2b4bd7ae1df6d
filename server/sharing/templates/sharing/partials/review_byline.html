{% load icons share_formats %}
{% with author_profile=review.get_author_profile %}
  <div class="row">
    <span class="avatar" aria-hidden="true">{{ review.get_author_name|format_initials }}</span>
    <div class="row-body">
      <strong>{{ review.get_author_name }}</strong>
      {% if author_profile.verified %}
        <span class="verified-mark" role="img" aria-label="Verified agent">{% icon "check-circle" %}</span>
      {% endif %}
      {% if review.is_by_listing_agent %}<span class="badge">Listing agent</span>{% endif %}
      <p class="detail">
        {% if author_profile %}{{ author_profile.brokerage }} · {% endif %}{{ review.created_at|date:"M j, Y" }}
      </p>
    </div>
    {% include "sharing/partials/review_score.html" %}
  </div>
{% endwith %}
