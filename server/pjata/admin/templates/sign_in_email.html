{% extends "pages/dialog_layout.html" %}
{% from "admin/components.html" import csrf_field with context %}
{% from "pages/forms.html" import email_field, form_error with context %}

{% block title %}{{ t.admin.title }}{% endblock %}

{% block content %}
  <div>
    <h1>{{ t.admin.title }}</h1>
    <p class="muted">{{ t.admin.sign_in_text }}</p>
  </div>
  <form class="stack" method="post" action="/admin/sign-in" novalidate>
    {{ csrf_field() }}
    {{ form_error() }}
    {{ email_field() }}
    <button class="button">{{ t.common.send_code }}</button>
  </form>
{% endblock %}
