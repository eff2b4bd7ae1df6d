{% extends "sharing/base.html" %}
{% load icons static %}

{% block title %}{{ visit.property }}{% endblock %}

{% block stylesheets %}
  {{ block.super }}
  <link rel="stylesheet" href="{% static 'sharing/gallery.css' %}">
{% endblock %}

{% block content %}
  <header class="page-header">
    {% if shortlist_token %}
      <a class="icon-link back-link" href="{% url 'share-page' shortlist_token %}">
        {% icon "chevron-left" %} Back to the shortlist
      </a>
    {% endif %}
    <p class="badge badge-accent">Home visit · {{ visit.visited_on|date:"F j, Y" }}</p>
    <h1>{{ visit.property }}</h1>
    <p class="lead">{{ visit.property.format_locality }}</p>
  </header>

  {% if visit.photos %}
    <div class="photo-mosaic">
      {% for photo in visit.photos|slice:":3" %}
        {% include "sharing/partials/photo_link.html" with image_url=photo.url remaining_count=visit.photos|slice:"3:"|length %}
      {% endfor %}
    </div>
  {% endif %}

  <div class="columns">
    <div class="stack">
      {% if visit.listing_attributes or visit.listing_url %}
        <section class="section">
          <h2>Price and size</h2>
          {% include "sharing/partials/listing_attributes.html" %}
          {% if visit.listing_url %}
            <a class="icon-link" href="{{ visit.listing_url }}" rel="nofollow noreferrer ugc">
              See the listing {% icon "external-link" %}
            </a>
          {% endif %}
        </section>
      {% endif %}

      {% if visit.computed_score %}
        <section class="section">
          <h2>Scores</h2>
          {% include "sharing/partials/score_overview.html" with score=visit.computed_score scores=visit.scores %}
        </section>
      {% endif %}

      {% if visit.note %}
        <section class="section">
          <h2>Notes</h2>
          <p class="user-text">{{ visit.note }}</p>
        </section>
      {% endif %}

      {% if visit.photos|length > 3 %}
        <section class="section">
          <h2>All {{ visit.photos|length }} photos</h2>
          <div class="photo-grid">
            {% for photo in visit.photos %}
              {% include "sharing/partials/photo_link.html" with image_url=photo.thumbnail_url %}
            {% endfor %}
          </div>
        </section>
      {% endif %}
    </div>
    {% if visit.property.review_count %}
      {% include "sharing/partials/public_score_card.html" with property=visit.property %}
    {% endif %}
  </div>

  {% if visit.photos %}
    {% include "sharing/partials/photo_viewer.html" with photos=visit.photos %}
  {% endif %}
{% endblock %}
