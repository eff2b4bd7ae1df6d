<a class="photo-link" href="#photo-{{ forloop.counter }}">
  <img src="{{ image_url }}" alt="Open photo {{ forloop.counter }}">
  {% if photo.room %}<span>{{ photo.room }}</span>{% endif %}
</a>
