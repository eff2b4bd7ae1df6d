<section class="section">
  <h2>Reviews</h2>
  {% for review in reviews %}
    <article class="card section">
      {% include header_template %}
      {% include "sharing/partials/score_strip.html" with scores=review.scores %}
      <p class="user-text">{{ review.body }}</p>
      {% if review.positives %}
        {% include "sharing/partials/positives.html" with positives=review.positives %}
      {% endif %}
      {% if review.concerns.all %}
        {% include "sharing/partials/concerns.html" with concerns=review.concerns.all %}
      {% endif %}
    </article>
  {% empty %}
    <p class="user-text">No reviews yet.</p>
  {% endfor %}
  {% if review_count > reviews|length %}
    <a class="button button-secondary" href="{{ app_url }}">Read all {{ review_count }} in the app</a>
  {% endif %}
</section>
