{% extends "pages/public_layout.html" %}

{% block title %}{{ t.deletion.title }}{% endblock %}
{% block lead %}{{ t.deletion.lead }}{% endblock %}
