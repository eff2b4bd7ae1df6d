{% extends "pages/message.html" %}
{% load icons %}

{% block title %}Something went wrong{% endblock %}
{% block icon %}{% icon "alert-circle" %}{% endblock %}
{% block heading %}Something went wrong on our side.{% endblock %}
{% block explanation %}It’s nothing you did. Try this page again in a minute.{% endblock %}
