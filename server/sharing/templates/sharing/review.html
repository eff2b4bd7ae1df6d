{% extends "sharing/base.html" %}

{% block title %}{{ review.property }}, reviewed by {{ review.get_author_name }}{% endblock %}

{% block content %}
  <header class="page-header">
    <p class="badge badge-rating">Review</p>
    <h1>{{ review.property }}</h1>
    <p class="lead">{{ review.property.format_locality }}</p>
  </header>

  <div class="columns">
    <article class="stack">
      <div class="section">
        {% include "sharing/partials/review_byline.html" %}
        {% include "sharing/partials/score_strip.html" with scores=review.scores %}
        <p class="user-text user-text-large">{{ review.body }}</p>
      </div>
      {% if review.positives %}
        <section class="section">
          <h2>Positives</h2>
          {% include "sharing/partials/positives.html" with positives=review.positives %}
        </section>
      {% endif %}
      {% if review.concerns.all %}
        <section class="section">
          <h2>Concerns</h2>
          {% include "sharing/partials/concerns.html" with concerns=review.concerns.all %}
        </section>
      {% endif %}
    </article>
    {% include "sharing/partials/public_score_card.html" with property=review.property %}
  </div>
{% endblock %}
