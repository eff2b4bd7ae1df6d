{% load static %}<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="format-detection" content="telephone=no">
    <meta property="og:site_name" content="Porchnote">
    <title>{% block title %}{% endblock %} · Porchnote</title>
    <link rel="icon" href="{% static 'pages/logo.svg' %}" type="image/svg+xml">
    <link rel="stylesheet" href="{% static 'pages/base.css' %}">
    <link rel="stylesheet" href="{% static 'pages/components.css' %}">
    {% block stylesheets %}{% endblock %}
  </head>
  <body>
    <header class="site-header">
      <span class="brand">
        <img src="{% static 'pages/logo.svg' %}" width="32" height="32" alt="">
        Porchnote
      </span>
      {% block header_action %}{% endblock %}
    </header>
    <main>{% block content %}{% endblock %}</main>
    <footer class="site-footer">
      <p><strong>Remember every home. Choose the right one.</strong></p>
      <nav aria-label="Legal">
        <a href="{% url 'terms' %}">Terms</a>
        <a href="{% url 'privacy' %}">Privacy</a>
      </nav>
    </footer>
  </body>
</html>
