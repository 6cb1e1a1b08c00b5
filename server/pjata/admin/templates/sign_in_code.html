{% extends "pages/dialog_layout.html" %}
{% from "admin/components.html" import csrf_field with context %}
{% from "pages/forms.html" import code_field, form_error with context %}

{% block title %}{{ t.common.check_email }}{% endblock %}

{% block content %}
  <div>
    <h1>{{ t.common.check_email }}</h1>
    <p class="muted">{{ t.admin.code_sent.format(email=form.get("email", "")) }}</p>
  </div>
  <form class="stack" method="post" action="/admin/sessions" novalidate>
    {{ csrf_field() }}
    {{ form_error() }}
    {{ code_field(t.admin.code_refused) }}
    <button class="button">{{ t.admin.sign_in }}</button>
    <a class="button secondary" href="/admin/sign-in">{{ t.common.request_new_code }}</a>
  </form>
{% endblock %}
