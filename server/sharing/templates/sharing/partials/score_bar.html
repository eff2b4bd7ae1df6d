{% load share_formats %}
<svg class="score-bar {{ modifier }}" aria-hidden="true">
  {% if bar_score %}<rect width="{{ bar_score|format_bar_width }}" height="100%" rx="4"/>{% endif %}
</svg>
