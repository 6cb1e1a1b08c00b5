{% extends "pages/public_layout.html" %}
{% from "pages/icons.html" import emblem %}

{% block title %}{{ t.contact.title }}{% endblock %}
{% block lead %}{{ t.contact.lead }}{% endblock %}

{% block content %}
  <div class="card stack">
    <section class="feature">
      {{ emblem("mail") }}
      <h2>{{ t.contact.email_title }}</h2>
      <p class="muted">{{ t.contact.email_text }}</p>
    </section>
    <a class="button" href="mailto:{{ contact_email }}">{{ contact_email }}</a>
  </div>
  <section class="card feature">
    {{ emblem("flag") }}
    <h2>{{ t.contact.report_title }}</h2>
    <p class="muted">{{ t.contact.report_text }}</p>
  </section>
  <section class="card feature">
    {{ emblem("restaurant") }}
    <h2>{{ t.contact.suspension_title }}</h2>
    <p class="muted">{{ t.contact.suspension_text }}</p>
  </section>
{% endblock %}
