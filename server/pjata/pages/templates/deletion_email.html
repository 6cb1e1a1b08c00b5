{% extends "pages/deletion_layout.html" %}
{% from "pages/forms.html" import email_field, form_error with context %}
{% from "pages/icons.html" import emblem %}

{% block content %}
  <form class="card stack" method="post" action="/delete-account?lang={{ language }}" novalidate>
    <div>
      <h2>{{ t.deletion.form_title }}</h2>
      <p class="muted">{{ t.deletion.form_text }}</p>
    </div>
    {{ form_error() }}
    {{ email_field() }}
    <button class="button">{{ t.common.send_code }}</button>
  </form>
  <div class="card stack">
    <section class="feature">
      {{ emblem("sign_out") }}
      <h2>{{ t.deletion.immediate_title }}</h2>
      <p class="muted">{{ t.deletion.immediate_text }}</p>
    </section>
    <section class="feature">
      {{ emblem("clock") }}
      <h2>{{ t.deletion.later_title }}</h2>
      <p class="muted">{{ t.deletion.later_text }}</p>
    </section>
  </div>
{% endblock %}
