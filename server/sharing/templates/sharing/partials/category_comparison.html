{% load share_formats %}
<section class="card section">
  <h2>How it compares</h2>
  <ul class="comparisons">
    {% for label, comparison in report.categories|list_categories %}
      <li>
        <span>{{ label }}</span>
        <div class="comparison-bars">
          {% include "sharing/partials/score_bar.html" with bar_score=comparison.score %}
          <strong>{{ comparison.score }}</strong>
          {% if report.nearby_property_count %}
            {% include "sharing/partials/score_bar.html" with bar_score=comparison.nearby_score modifier="score-bar-nearby" %}
            <span>{{ comparison.nearby_score }}</span>
          {% endif %}
        </div>
        {% if report.nearby_property_count %}
          <span class="badge {% if comparison.difference > 0 %}badge-accent{% elif comparison.difference < 0 %}badge-rating{% endif %}">
            {{ comparison.difference|format_difference }}
          </span>
        {% endif %}
      </li>
    {% endfor %}
  </ul>
  <p class="legend">
    <span class="legend-listing">This home</span>
    {% if report.nearby_property_count %}
      <span class="legend-nearby">Homes within a mile</span>
    {% else %}
      No other home within a mile has a review yet.
    {% endif %}
  </p>
</section>
