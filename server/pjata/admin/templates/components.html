{% from "pages/icons.html" import emblem %}

{% set TONES = {
  "live": "success", "active": "success", "reinstate": "success",
  "scheduled": "warning",
  "suspended": "danger", "suspend": "danger",
} %}

{% macro csrf_field() %}
  <input type="hidden" name="csrf_token" value="{{ csrf_token }}">
{% endmacro %}

{% macro plural(forms, count) %}{{ forms["one" if count == 1 else "other"].format(count=count) }}{% endmacro %}

{% macro badge(labels, value) %}
  <span class="badge {{ TONES.get(value, '') }}">{{ labels[value] }}</span>
{% endmacro %}

{% macro avatar(restaurant) %}
  {% if restaurant.cover_key %}
    <img class="avatar" src="/media/{{ restaurant.cover_key }}/thumbnail" alt="" loading="lazy">
  {% else %}
    <span class="avatar tint-{{ restaurant.id.int % 5 }}" aria-hidden="true">{{ restaurant.name[:1] | upper }}</span>
  {% endif %}
{% endmacro %}

{% macro photo(key) %}
  {% if key %}
    <a href="/media/{{ key }}/full"><img class="avatar" src="/media/{{ key }}/thumbnail" alt="{{ t.admin.restaurant.photo }}" loading="lazy"></a>
  {% endif %}
{% endmacro %}

{# A violation can be in either language, so administrators see both. #}
{% macro both_languages(text, separator=" · ") %}{{ [text[language], text.sq, text.en] | select | unique | join(separator) }}{% endmacro %}

{% macro dismiss_form(action, reports, label) %}
  <form method="post" action="{{ action }}">
    {{ csrf_field() }}
    {% for report in reports %}<input type="hidden" name="report_ids" value="{{ report.id }}">{% endfor %}
    <button class="button secondary compact">{{ label }}</button>
  </form>
{% endmacro %}

{% macro action_row(action, restaurant_name=none) %}
  <li class="row">
    <div class="row-content">
      <div class="inline">
        {{ badge(t.admin.actions, action.type) }}
        {% if restaurant_name %}
          <a href="/admin/restaurants/{{ action.restaurant_id }}">{{ restaurant_name }}</a>
        {% elif not action.restaurant_id %}
          <strong>{{ t.admin.audit_log.assistant_reply }}</strong>
        {% endif %}
        {% if action.resolved_report_count %}
          <span class="caption">{{ plural(t.admin.report_count, action.resolved_report_count) }}</span>
        {% endif %}
      </div>
      {% if action.reason %}<p class="user-text">{{ action.reason }}</p>{% endif %}
      <p class="caption">{{ action.admin_email }} · {{ action.created_at | format_time(language) }}</p>
    </div>
  </li>
{% endmacro %}

{% macro empty_state(icon_name, texts) %}
  <section class="card empty-state">
    {{ emblem(icon_name) }}
    <h2>{{ texts.empty_title }}</h2>
    <p class="muted">{{ texts.empty_text }}</p>
  </section>
{% endmacro %}

{% macro page_link(number, label) %}
  <a class="button secondary compact" href="?{{ request.url.remove_query_params('notice').include_query_params(page=number).query }}">{{ label }}</a>
{% endmacro %}

{% macro pagination(page) %}
  {% if page.number > 1 or page.has_next %}
    <nav class="pagination">
      {% if page.number > 1 %}{{ page_link(page.number - 1, t.common.previous_page) }}{% endif %}
      <span class="caption">{{ t.common.page_number.format(number=page.number) }}</span>
      {% if page.has_next %}{{ page_link(page.number + 1, t.common.next_page) }}{% endif %}
    </nav>
  {% endif %}
{% endmacro %}
