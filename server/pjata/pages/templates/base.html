<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover">
    <meta name="theme-color" content="#12383c">
    <title>{% block title required %}{% endblock %} · Pjata</title>
    <link rel="icon" href="/static/logo.svg">
    <link rel="stylesheet" href="/static/theme.css">
    <link rel="stylesheet" href="/static/components.css">
    {% block head %}<link rel="stylesheet" href="/static/public.css">{% endblock %}
  </head>
  <body>
    {% block body required %}{% endblock %}
  </body>
</html>
