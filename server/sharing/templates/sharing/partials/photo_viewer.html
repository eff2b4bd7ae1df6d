{% load icons %}
{# Open while the URL's fragment names one of its photos, so it needs no script. #}
<div class="photo-viewer" role="dialog" aria-label="Photos">
  {% for photo in photos %}
    <figure id="photo-{{ forloop.counter }}">
      <img src="{{ photo.url }}" alt="Photo {{ forloop.counter }} of {{ photos|length }}" loading="lazy">
      {% if not forloop.first %}
        <a class="viewer-previous" href="#photo-{{ forloop.counter0 }}" aria-label="Previous photo">{% icon "chevron-left" %}</a>
      {% endif %}
      {% if not forloop.last %}
        <a class="viewer-next" href="#photo-{{ forloop.counter|add:1 }}" aria-label="Next photo">{% icon "chevron-right" %}</a>
      {% endif %}
      <figcaption>
        <b>{{ forloop.counter }} of {{ photos|length }}{% if photo.room %} · {{ photo.room }}{% endif %}</b>
        {{ photo.caption }}
      </figcaption>
    </figure>
  {% endfor %}
  {# No element has this id, so closing keeps the page's scroll position. #}
  <a class="viewer-close" href="#closed" aria-label="Close">{% icon "close" %}</a>
</div>
