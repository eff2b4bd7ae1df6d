{% load share_formats %}
{% with first_point=points|first last_point=points|last %}
  <section class="card section">
    <h2>Score over time</h2>
    {# Percentage coordinates let the chart stretch while its text and strokes keep their size. #}
    <svg class="score-chart" role="img" aria-label="The average score went from {{ first_point.running_average }} to {{ last_point.running_average }}">
      {% for tick in "12345" %}
        <line class="chart-gridline" x2="100%" y1="{{ tick|format_chart_y }}" y2="{{ tick|format_chart_y }}"/>
        <text x="-1.75em" y="{{ tick|format_chart_y }}" dy="0.35em">{{ tick }}</text>
      {% endfor %}
      {% for start, end in points|list_pairs %}
        <line class="chart-average"
              x1="{{ start.time_fraction|format_percentage }}" y1="{{ start.running_average|format_chart_y }}"
              x2="{{ end.time_fraction|format_percentage }}" y2="{{ end.running_average|format_chart_y }}"/>
      {% endfor %}
      {% for point in points %}
        <circle r="5" cx="{{ point.time_fraction|format_percentage }}" cy="{{ point.review_score|format_chart_y }}"/>
      {% endfor %}
      <text class="chart-value" x="{{ last_point.time_fraction|format_percentage }}" y="{{ last_point.running_average|format_chart_y }}" dx="0.6em" dy="0.35em">{{ last_point.running_average }}</text>
      <text y="100%" dy="1.75em">{{ first_point.created_at|date:"M j, Y" }}</text>
      {% if points|length > 1 %}
        <text x="100%" y="100%" dy="1.75em" text-anchor="end">{{ last_point.created_at|date:"M j, Y" }}</text>
      {% endif %}
    </svg>
    <p class="legend">
      <span class="legend-listing">Average so far</span>
      <span class="legend-review">Each review</span>
    </p>
  </section>
{% endwith %}
