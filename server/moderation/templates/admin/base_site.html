{% extends "admin/base_site.html" %}
{% load static %}

{% block dark-mode-vars %}{% endblock %}

{% block extrahead %}
  {{ block.super }}
  <link rel="icon" href="{% static 'pages/logo.svg' %}">
{% endblock %}

{# This block follows Django's own stylesheets, so that ours takes precedence. #}
{% block responsive %}
  {{ block.super }}
  <link rel="stylesheet" href="{% static 'moderation/admin.css' %}">
{% endblock %}

{% block branding %}
  <div id="site-name">
    <a href="{% url 'admin:index' %}">
      <img src="{% static 'pages/logo.svg' %}" alt="" width="32" height="32">
      {{ site_header }}
    </a>
  </div>
{% endblock %}
