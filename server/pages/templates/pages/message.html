{% extends "pages/base.html" %}
{% load icons %}

{% block content %}
  <section class="message">
    <div class="message-illustration">
      <span>{% icon "home" %}</span>
      <span>{% block icon %}{% endblock %}</span>
    </div>
    <h1>{% block heading %}{% endblock %}</h1>
    <p class="lead">{% block explanation %}{% endblock %}</p>
    <a class="button" href="porchnote://">Open Porchnote</a>
  </section>
{% endblock %}
