{% load icons %}
<p class="badge badge-rating badge-large" role="img" aria-label="Scored {{ review.computed_score }} of 5">
  {% icon "star" %} {{ review.computed_score }}
</p>
