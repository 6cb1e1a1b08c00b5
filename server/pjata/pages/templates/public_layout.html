{% extends "pages/base.html" %}

{% block body %}
  <header class="hero on-brand">
    <div class="column">
      <div class="hero-bar">
        <span class="brand"><img src="/static/logo.svg" alt=""> Pjata</span>
        {% include "pages/language_switch.html" %}
      </div>
      <h1>{{ self.title() }}</h1>
      <p>{% block lead required %}{% endblock %}</p>
    </div>
  </header>
  <main class="column public-content stack">{% block content required %}{% endblock %}</main>
  <footer class="column public-footer">
    <nav class="chips" aria-label="{{ t.common.navigation }}">
      {% for path, label in [
        ("/privacy", t.public.privacy),
        ("/terms", t.public.terms),
        ("/contact", t.public.contact),
        ("/delete-account", t.public.delete_account),
      ] %}
        <a href="{{ path }}?lang={{ language }}" {% if request.url.path.startswith(path) %}aria-current="page"{% endif %}>{{ label }}</a>
      {% endfor %}
    </nav>
    <p class="caption">Pjata · {{ t.public.tagline }}</p>
  </footer>
{% endblock %}
