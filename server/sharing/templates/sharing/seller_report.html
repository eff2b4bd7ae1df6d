{% extends "sharing/base.html" %}
{% load icons share_formats static %}

{% block title %}Seller report for {{ report.property }}{% endblock %}

{% block stylesheets %}
  {{ block.super }}
  <link rel="stylesheet" href="{% static 'sharing/seller_report.css' %}">
{% endblock %}

{% block content %}
  <div class="report-header">
    <header class="page-header">
      <p class="badge badge-accent">Seller report · {% now "F j, Y" %}</p>
      <h1>{{ report.property }}</h1>
      <p class="lead">{{ report.property.format_locality }}</p>
    </header>
    <div class="row">
      <span class="avatar" aria-hidden="true">{{ profile.user.display_name|format_initials }}</span>
      <div class="row-body">
        <strong>Prepared by {{ profile.user.display_name }}</strong>
        <p class="detail">{{ profile.brokerage }} · {{ profile.licence_number }}</p>
      </div>
    </div>
  </div>

  {% if report.score_history %}
    <div class="stack">
      {% include "sharing/partials/report_figures.html" %}

      <div class="report-charts">
        {% include "sharing/partials/category_comparison.html" %}
        {% include "sharing/partials/score_history.html" with points=report.score_history %}
      </div>

      <section class="section">
        <h2>What reviewers admired</h2>
        <ul class="remarks report-positives">
          {% for positive in report.positives %}
            <li>
              {% icon "plus-circle" %}
              <p>
                {{ positive.text }}
                {% if positive.review_count > 1 %}
                  <span class="badge badge-accent">{{ positive.review_count }} reviews</span>
                {% endif %}
              </p>
            </li>
          {% empty %}
            <li class="detail">No reviewer has listed a positive yet.</li>
          {% endfor %}
        </ul>
      </section>

      <section class="section report-concerns">
        <h2>Concerns and answers</h2>
        {% if report.concerns %}
          {% include "sharing/partials/concerns.html" with concerns=report.concerns shows_author=True %}
        {% else %}
          <p class="detail">No reviewer has raised a concern.</p>
        {% endif %}
      </section>

      <p class="detail">
        Built only from reviews published on Porchnote. Scores run from 1 to 5. They are reviewers’
        opinions, not an appraisal or an inspection.
      </p>
    </div>
  {% else %}
    <p class="notice">No reviews yet. This report fills in as agents and buyers review the home.</p>
  {% endif %}
{% endblock %}
