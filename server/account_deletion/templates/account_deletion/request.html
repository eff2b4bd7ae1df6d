{% extends "pages/base.html" %}

{% block title %}Delete your account{% endblock %}

{% block content %}
  <article class="prose">
    <h1>Delete your account</h1>
    <p class="lead">
      This permanently removes your name, email, visits, notes, photos, requests, follows and shared
      links.
    </p>
    <p>
      Your public reviews stay, shown as “Former user”. To remove those too, delete them first in
      the app, under Account, then My reviews.
    </p>
    <form class="card form" method="post" action="{% url 'account-deletion' %}">
      {% include "account_deletion/fields.html" %}
      <button class="button" type="submit">Email me a code</button>
    </form>
    <p>
      A guest has no email address. To delete a guest account, open Account in the app and choose
      Delete account.
    </p>
  </article>
{% endblock %}
