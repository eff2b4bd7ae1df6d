<div class="row">
  <div class="row-body">
    <h3>{{ review.property }}</h3>
    <p class="detail">
      {% if review.property.city %}{{ review.property.city }} · {% endif %}{{ review.created_at|date:"M j, Y" }}
      {% if review.is_by_listing_agent %}<span class="badge">Listing agent</span>{% endif %}
    </p>
  </div>
  {% include "sharing/partials/review_score.html" %}
</div>
