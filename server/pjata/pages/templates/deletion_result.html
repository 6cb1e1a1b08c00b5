{% extends "pages/deletion_layout.html" %}
{% from "pages/icons.html" import emblem %}

{% block content %}
  <section class="card empty-state" role="status">
    {% if had_account %}
      {{ emblem("check") }}
      <h2>{{ t.deletion.deleted_title }}</h2>
      <p class="muted">{{ t.deletion.deleted_text }}</p>
    {% else %}
      {{ emblem("search") }}
      <h2>{{ t.deletion.no_account_title }}</h2>
      <p class="muted">{{ t.deletion.no_account_text }}</p>
      <a class="button secondary" href="/delete-account?lang={{ language }}">{{ t.deletion.try_other_email }}</a>
    {% endif %}
  </section>
{% endblock %}
