{% if visit.listing_attributes %}
  <dl class="figures listing-attributes">
    {% for label, value in visit.listing_attributes.items %}
      <div><dt>{{ label }}</dt><dd>{{ value }}</dd></div>
    {% endfor %}
  </dl>
{% endif %}
