{% extends "pages/message.html" %}
{% load icons %}

{% block title %}Link unavailable{% endblock %}
{% block icon %}{% icon "link" %}{% endblock %}
{% block heading %}This link is no longer available.{% endblock %}
{% block explanation %}Ask the person who sent it for a new one.{% endblock %}
