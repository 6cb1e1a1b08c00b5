{% extends "pages/deletion_layout.html" %}
{% from "pages/forms.html" import code_field, form_error with context %}
{% from "pages/icons.html" import icon %}

{% block content %}
  <form class="card stack" method="post" action="/delete-account/confirm?lang={{ language }}" novalidate>
    <div>
      <h2>{{ t.common.check_email }}</h2>
      <p class="muted">{{ t.deletion.code_sent.format(email=form.get("email", "")) }}</p>
    </div>
    {{ form_error() }}
    {{ code_field() }}
    <p class="notice warning">{{ icon("alert") }} {{ t.deletion.warning }}</p>
    <button class="button destructive">{{ t.deletion.confirm }}</button>
    <a class="button secondary" href="/delete-account?lang={{ language }}">{{ t.common.request_new_code }}</a>
  </form>
{% endblock %}
