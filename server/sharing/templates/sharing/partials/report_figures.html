{% load humanize %}
<dl class="report-figures">
  <div>
    <dt>Average score</dt>
    <dd class="large-number">{{ report.overall.score }}</dd>
    <dd>from {{ report.property.review_count|intcomma }} review{{ report.property.review_count|pluralize }}</dd>
  </div>
  {% if report.nearby_property_count %}
    <div>
      <dt>Nearby average</dt>
      <dd class="large-number">{{ report.overall.nearby_score }}</dd>
      <dd>of {{ report.nearby_property_count|intcomma }} other home{{ report.nearby_property_count|pluralize }}</dd>
    </div>
    <div>
      <dt>Rank nearby</dt>
      <dd class="large-number">#{{ report.public_rank.rank|intcomma }}</dd>
      <dd>of {{ report.public_rank.property_count|intcomma }} reviewed</dd>
    </div>
  {% endif %}
  <div>
    <dt>Concerns</dt>
    <dd class="large-number">{{ report.concerns|length }}</dd>
    <dd>{% if report.concerns %}{{ report.answered_concern_count }} answered{% else %}none raised{% endif %}</dd>
  </div>
</dl>
