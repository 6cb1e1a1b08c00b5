{% extends "pages/base.html" %}
{% from "admin/components.html" import csrf_field with context %}
{% from "pages/icons.html" import icon %}

{% block head %}
  <link rel="stylesheet" href="/static/admin-navigation.css">
  <link rel="stylesheet" href="/static/admin.css">
{% endblock %}

{% block body %}
  <div class="admin-layout">
    <header class="sidebar on-brand">
      <a class="brand" href="/admin"><img src="/static/logo.svg" alt=""> <span>Pjata <small>{{ t.admin.title }}</small></span></a>
      <nav class="tabs" aria-label="{{ t.common.navigation }}">
        {% set section_path = request.url.path.split("/")[:3] | join("/") %}
        {% for path, icon_name, label, count in [
          ("/admin", "flag", t.admin.queue.title, open_report_counts.restaurants),
          ("/admin/replies", "chat", t.admin.replies.title, open_report_counts.replies),
          ("/admin/restaurants", "restaurant", t.admin.restaurants.title, 0),
          ("/admin/activity", "clock", t.admin.audit_log.title, 0),
        ] %}
          <a href="{{ path }}" {% if path == section_path %}aria-current="page"{% endif %}>
            {{ icon(icon_name) }} {{ label }}
            {% if count %}<span class="count">{{ count }}</span>{% endif %}
          </a>
        {% endfor %}
      </nav>
      {% include "pages/language_switch.html" %}
      <form class="account" method="post" action="/admin/sign-out">
        {{ csrf_field() }}
        <span>{{ admin_email }}</span>
        <button aria-label="{{ t.admin.sign_out }}" title="{{ t.admin.sign_out }}">{{ icon("sign_out") }}</button>
      </form>
    </header>
    <main class="admin-content stack">
      {% block heading %}
        <header>
          <h1>{{ self.title() }}</h1>
          <p class="muted">{% block lead %}{% endblock %}</p>
        </header>
      {% endblock %}
      {% set notice = t.admin.notices.get(request.query_params.get("notice")) %}
      {% if notice %}<p class="notice success" role="status">{{ icon("check") }} {{ notice }}</p>{% endif %}
      {% block content required %}{% endblock %}
    </main>
  </div>
{% endblock %}
