{% extends "admin/layout.html" %}
{% import "admin/components.html" as ui with context %}
{% from "pages/forms.html" import field, form_error with context %}
{% set restaurant = review.restaurant %}
{% set restaurant_path = "/admin/restaurants/" ~ restaurant.id %}
{% set texts = t.admin.restaurant %}

{% block title %}{{ restaurant.name }}{% endblock %}

{% block heading %}
  <header class="restaurant-header">
    {{ ui.photo(restaurant.cover_key) if restaurant.cover_key else ui.avatar(restaurant) }}
    <div>
      <div class="inline">
        <h1>{{ restaurant.name }}</h1>
        {{ ui.badge(t.admin.restaurant_statuses, restaurant.status) }}
      </div>
      <p class="muted">{{ restaurant.address }}</p>
    </div>
  </header>
{% endblock %}

{% block content %}
  {{ form_error() }}
  <div class="review-columns">
    <div class="stack">{% include "admin/restaurant_reports.html" %}</div>
    <aside class="stack">
      {% include "admin/restaurant_decision.html" %}
      <dl class="card details">
        <dt>{{ texts.owner }}</dt>
        <dd>{{ texts.owner_deleted if review.owner.deletion_requested_at else review.owner.email }}</dd>
        {% if restaurant.phone %}
          <dt>{{ texts.phone }}</dt>
          <dd><a href="tel:{{ restaurant.phone }}">{{ restaurant.phone }}</a></dd>
        {% endif %}
        <dt>{{ texts.created }}</dt>
        <dd>{{ restaurant.created_at | format_time(language) }}</dd>
        {% if ui.both_languages(restaurant.description) %}
          <dt>{{ texts.description }}</dt>
          <dd class="user-text">{{ ui.both_languages(restaurant.description, "\n") }}</dd>
        {% endif %}
      </dl>
      {% if review.actions.rows %}
        <section>
          <div class="section-header"><h2>{{ t.admin.audit_log.title }}</h2></div>
          <ul class="card list">
            {% for action, _ in review.actions.rows %}{{ ui.action_row(action) }}{% endfor %}
          </ul>
        </section>
      {% endif %}
    </aside>
    <div class="stack">{% include "admin/restaurant_content.html" %}</div>
  </div>
{% endblock %}
