{% extends "admin/layout.html" %}
{% import "admin/components.html" as ui with context %}
{% from "pages/icons.html" import icon %}

{% block title %}{{ t.admin.queue.title }}{% endblock %}
{% block lead %}{{ t.admin.queue.lead }}{% endblock %}

{% block content %}
  {% for restaurant, report_count, reasons, latest_report_time in page.rows %}
    <a class="card list" href="/admin/restaurants/{{ restaurant.id }}">
      <div class="row">
        {{ ui.avatar(restaurant) }}
        <div class="row-content">
          <div class="inline">
            <h2>{{ restaurant.name }}</h2>
            {% if restaurant.status != "live" %}{{ ui.badge(t.admin.restaurant_statuses, restaurant.status) }}{% endif %}
          </div>
          <p class="caption">{{ restaurant.address }}</p>
        </div>
        {{ icon("chevron") }}
      </div>
      <div class="row wrap">
        <div class="inline">
          <span class="badge solid">{{ ui.plural(t.admin.report_count, report_count) }}</span>
          {% for reason in reasons %}{{ ui.badge(t.admin.reasons, reason) }}{% endfor %}
        </div>
        <p class="caption">{{ t.admin.queue.latest.format(time=latest_report_time | format_time(language)) }}</p>
      </div>
    </a>
  {% else %}
    {{ ui.empty_state("check", t.admin.queue) }}
  {% endfor %}
  {{ ui.pagination(page) }}
{% endblock %}
