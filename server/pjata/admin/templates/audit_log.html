{% extends "admin/layout.html" %}
{% import "admin/components.html" as ui with context %}

{% block title %}{{ t.admin.audit_log.title }}{% endblock %}
{% block lead %}{{ t.admin.audit_log.lead }}{% endblock %}

{% block content %}
  {% if page.rows %}
    <ul class="card list">
      {% for action, restaurant_name in page.rows %}{{ ui.action_row(action, restaurant_name) }}{% endfor %}
    </ul>
  {% else %}
    {{ ui.empty_state("clock", t.admin.audit_log) }}
  {% endif %}
  {{ ui.pagination(page) }}
{% endblock %}
