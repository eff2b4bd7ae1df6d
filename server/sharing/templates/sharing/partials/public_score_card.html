{% load icons %}
<aside class="card section public-score">
  <h2>{% icon "star" %} What reviewers say</h2>
  {% if property.review_count %}
    {% include "sharing/partials/score_overview.html" with score=property.avg_score scores=property.category_averages score_count=property.review_count modifier="score-bar-public" %}
  {% else %}
    <p class="user-text">No reviews yet — be the first.</p>
  {% endif %}
  <a class="button button-secondary" href="porchnote://properties/{{ property.pk }}">See this home in the app</a>
</aside>
