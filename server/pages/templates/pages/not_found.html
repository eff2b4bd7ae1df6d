{% extends "pages/message.html" %}
{% load icons %}

{% block title %}Page not found{% endblock %}
{% block icon %}{% icon "compass" %}{% endblock %}
{% block heading %}There’s no page at this address.{% endblock %}
{% block explanation %}Check that the whole link was copied, or ask for it again.{% endblock %}
