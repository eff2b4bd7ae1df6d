{% extends "pages/base.html" %}

{% block title %}Account deleted{% endblock %}

{% block content %}
  <article class="prose">
    <h1>Your account is deleted</h1>
    <p class="lead">Your visits, notes and photos are gone from our server.</p>
    <p>If Porchnote is still on your phone, uninstall it to remove the copies stored there.</p>
  </article>
{% endblock %}
