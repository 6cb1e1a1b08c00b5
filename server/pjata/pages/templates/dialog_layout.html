{% extends "pages/base.html" %}

{% block body %}
  <div class="dialog-layout on-brand">
    <span class="brand"><img src="/static/logo.svg" alt=""> Pjata</span>
    <main class="card stack">{% block content required %}{% endblock %}</main>
    {% include "pages/language_switch.html" %}
  </div>
{% endblock %}
