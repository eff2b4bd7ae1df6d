{% extends "sharing/base.html" %}
{% load icons static %}

{% block title %}A shortlist of {{ visits|length }} home{{ visits|pluralize }}{% endblock %}

{% block stylesheets %}
  {{ block.super }}
  <link rel="stylesheet" href="{% static 'sharing/shortlist.css' %}">
{% endblock %}

{% block content %}
  <header class="page-header">
    <p class="badge badge-accent">Shortlist</p>
    <h1>{{ visits|length }} home{{ visits|pluralize }}, ranked</h1>
    <p class="lead">The favorite comes first.</p>
  </header>

  <ol class="shortlist">
    {% for visit in visits %}
      <li class="card">
        <div class="shortlist-cover">
          {% if visit.photos %}
            <img src="{{ visit.photos.0.url }}" alt="" loading="lazy">
          {% else %}
            {% icon "home" %}
          {% endif %}
          <span class="shortlist-rank">{{ forloop.counter }}</span>
        </div>
        <div class="section">
          <div class="row">
            <div class="row-body">
              <h2>{{ visit.property }}</h2>
              <p class="detail">{{ visit.property.format_locality }}</p>
            </div>
            {% if visit.computed_score %}
              <div class="shortlist-score">
                <p class="large-number">{{ visit.computed_score }}</p>
                <p class="detail">out of 5</p>
              </div>
            {% endif %}
          </div>
          {% include "sharing/partials/listing_attributes.html" %}
          {% if visit.computed_score %}
            {% include "sharing/partials/score_strip.html" with scores=visit.scores %}
          {% endif %}
          {% if visit.note %}<p class="user-text">{{ visit.note|truncatechars:240 }}</p>{% endif %}
          <a class="icon-link" href="{{ visit.url }}">
            {% if visit.photos %}
              See {{ visit.photos|length }} photo{{ visit.photos|pluralize }} and details
            {% else %}
              See details
            {% endif %}
            {% icon "chevron-right" %}
          </a>
        </div>
      </li>
    {% endfor %}
  </ol>
{% endblock %}
