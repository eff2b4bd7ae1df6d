{% extends "sharing/base.html" %}
{% load humanize icons share_formats %}

{% block title %}{{ profile.user.display_name }}, {{ profile.brokerage }}{% endblock %}

{% block content %}
  <header class="page-header">
    <span class="avatar avatar-large" aria-hidden="true">{{ profile.user.display_name|format_initials }}</span>
    <h1>{{ profile.user.display_name }}</h1>
    <p class="lead">{{ profile.brokerage }} · {{ profile.region }}</p>
  </header>

  <div class="columns">
    <aside class="card section">
      <div class="row">
        <div class="row-body">
          <p class="detail">License</p>
          <strong>{{ profile.licence_number }}</strong>
        </div>
        {% if profile.verified %}
          <p class="badge badge-accent">{% icon "check-circle" %} Verified</p>
        {% else %}
          <p class="badge">Not verified</p>
        {% endif %}
      </div>
      <dl class="figures figure-strip">
        <div><dt>Review{{ review_count|pluralize }}</dt><dd class="large-number">{{ review_count|intcomma }}</dd></div>
        <div><dt>Follower{{ profile.follower_count|pluralize }}</dt><dd class="large-number">{{ profile.follower_count|intcomma }}</dd></div>
      </dl>
      <a class="button" href="{{ app_url }}">Follow in Porchnote</a>
    </aside>
    {% include "sharing/partials/review_list.html" with header_template="sharing/partials/review_address.html" %}
  </div>
{% endblock %}
