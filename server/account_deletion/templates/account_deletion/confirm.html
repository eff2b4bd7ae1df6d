{% extends "pages/base.html" %}

{% block title %}Check your email{% endblock %}

{% block content %}
  <article class="prose">
    <h1>Check your email</h1>
    <p class="lead">If this address has an account, its code is on the way and works for 10 minutes.</p>
    <form class="card form" method="post" action="{% url 'account-deletion-confirm' %}">
      {% include "account_deletion/fields.html" %}
      <div class="notice notice-danger">Deleting your account is immediate and permanent.</div>
      <button class="button button-danger" type="submit">Delete my account</button>
    </form>
    <p><a href="{% url 'account-deletion' %}">Ask for a new code</a></p>
  </article>
{% endblock %}
