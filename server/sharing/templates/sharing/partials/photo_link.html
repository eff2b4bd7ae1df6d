<a class="photo-link" href="#photo-{{ forloop.counter }}">
  <img src="{{ image_url }}" alt="Open photo {{ forloop.counter }}">
  {% if photo.room %}<span>{{ photo.room }}</span>{% endif %}
  {% if forloop.last and remaining_count %}<span class="remaining-count">+{{ remaining_count }}</span>{% endif %}
</a>
