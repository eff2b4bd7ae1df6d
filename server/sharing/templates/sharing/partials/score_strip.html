{% load share_formats %}
<dl class="figures figure-strip">
  {% for label, score in scores|list_categories %}
    <div><dt>{{ label }}</dt><dd>{{ score|default:"–" }}</dd></div>
  {% endfor %}
</dl>
