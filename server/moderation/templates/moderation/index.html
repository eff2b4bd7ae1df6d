{% extends "admin/index.html" %}
{% load humanize moderation_queues %}

{% block content %}
  {% list_queues request.user as queues %}
  <nav class="queues" aria-label="Queues">
    {% for queue in queues %}
      {% with row_count=queue.rows.count %}
        <a class="queue{% if row_count %} queue-pending{% endif %}" href="{{ queue.url }}">
          <strong>{{ row_count|intcomma }}</strong> {{ queue.title }}
        </a>
      {% endwith %}
    {% endfor %}
  </nav>
  {% if perms.admin.view_logentry %}
    <p class="audit-note">
      Every decision is recorded in the
      <a href="{% url 'admin:admin_logentry_changelist' %}">audit trail</a>.
    </p>
  {% endif %}
  {{ block.super }}
{% endblock %}
