{% load icons %}
<ul class="remarks">
  {% for positive in positives %}
    <li>{% icon "plus-circle" %}<p>{{ positive }}</p></li>
  {% endfor %}
</ul>
