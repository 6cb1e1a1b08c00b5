{% extends "pages/dialog_layout.html" %}
{% from "pages/icons.html" import emblem %}

{% block title %}{{ t.errors.title }}{% endblock %}

{% block content %}
  {{ emblem("alert") }}
  <div>
    <h1>{{ t.errors.title }}</h1>
    <p class="muted" role="alert">{{ t.errors[error.code] }}</p>
  </div>
  <a class="button" href="/{{ request.url.path.split('/')[1] }}">{{ t.errors.back }}</a>
{% endblock %}
