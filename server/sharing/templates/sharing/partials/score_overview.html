{% load humanize share_formats %}
<div class="score-overview">
  <div>
    <p class="overall-score">{{ score }}</p>
    <p class="detail">
      {% if score_count %}{{ score_count|intcomma }} review{{ score_count|pluralize }}{% else %}out of 5{% endif %}
    </p>
  </div>
  <div class="category-scores">
    {% for label, category_score in scores|list_categories %}
      <span>{{ label }}</span>
      {% include "sharing/partials/score_bar.html" with bar_score=category_score %}
      <strong>{{ category_score|default:"–" }}</strong>
    {% endfor %}
  </div>
</div>
