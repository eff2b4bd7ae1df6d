{% extends "sharing/base.html" %}

{% block title %}Reviews of {{ property }}{% endblock %}

{% block content %}
  <header class="page-header">
    {% if public_rank %}
      <p class="badge badge-rating">#{{ public_rank.rank }} of {{ public_rank.property_count }} reviewed nearby</p>
    {% endif %}
    <h1>{{ property }}</h1>
    <p class="lead">{{ property.format_locality }}</p>
  </header>

  <div class="columns">
    {% include "sharing/partials/public_score_card.html" %}
    {% if reviews %}
      {% include "sharing/partials/review_list.html" with review_count=property.review_count header_template="sharing/partials/review_byline.html" %}
    {% endif %}
  </div>
{% endblock %}
