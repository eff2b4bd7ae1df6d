{% extends "pages/base.html" %}
{% load static %}

{% block stylesheets %}
  <link rel="stylesheet" href="{% static 'sharing/layout.css' %}">
  <link rel="stylesheet" href="{% static 'sharing/scores.css' %}">
  <link rel="stylesheet" href="{% static 'sharing/reviews.css' %}">
{% endblock %}

{% block header_action %}
  <a class="button button-secondary button-compact" href="{{ app_url }}">Open in app</a>
{% endblock %}
