{% extends "admin/layout.html" %}
{% import "admin/components.html" as ui with context %}
{% from "pages/forms.html" import field with context %}
{% from "pages/icons.html" import icon %}

{% block title %}{{ t.admin.restaurants.title }}{% endblock %}
{% block lead %}{{ t.admin.restaurants.lead }}{% endblock %}

{% block content %}
  <form class="card search" role="search" action="/admin/restaurants">
    {% call(attributes) field("q", t.admin.restaurants.search_label) %}
      <input {{ attributes }} type="search" value="{{ params.q }}" maxlength="120">
    {% endcall %}
    {% if params.status %}<input type="hidden" name="status" value="{{ params.status }}">{% endif %}
    <button class="button">{{ t.admin.restaurants.search }}</button>
  </form>
  <nav class="chips">
    <a href="?q={{ params.q | urlencode }}" {% if not params.status %}aria-current="true"{% endif %}>{{ t.admin.restaurants.all }}</a>
    {% for status, label in t.admin.restaurant_statuses.items() %}
      <a href="?{{ {'q': params.q, 'status': status} | urlencode }}" {% if status == params.status %}aria-current="true"{% endif %}>{{ label }}</a>
    {% endfor %}
  </nav>
  {% if page.rows %}
    <div class="card list">
      {% for restaurant, owner_email in page.rows %}
        <a class="row" href="/admin/restaurants/{{ restaurant.id }}">
          {{ ui.avatar(restaurant) }}
          <div class="row-content">
            <div class="inline">
              <h2>{{ restaurant.name }}</h2>
              {{ ui.badge(t.admin.restaurant_statuses, restaurant.status) }}
            </div>
            <p class="caption">{{ restaurant.address }}<br>{{ owner_email }}</p>
          </div>
          {{ icon("chevron") }}
        </a>
      {% endfor %}
    </div>
  {% else %}
    {{ ui.empty_state("search", t.admin.restaurants) }}
  {% endif %}
  {{ ui.pagination(page) }}
{% endblock %}
