{% extends "admin/layout.html" %}
{% import "admin/components.html" as ui with context %}

{% block title %}{{ t.admin.replies.title }}{% endblock %}
{% block lead %}{{ t.admin.replies.lead }}{% endblock %}

{% block content %}
  {% for (report,) in page.rows %}
    <article class="card list">
      <div class="thread">
        {% if report.question_text %}
          <figure class="bubble question"><figcaption>{{ t.admin.replies.question }}</figcaption><p class="user-text">{{ report.question_text }}</p></figure>
        {% endif %}
        <figure class="bubble"><figcaption>{{ t.admin.replies.reply }}</figcaption><p class="user-text">{{ report.reply_text }}</p></figure>
      </div>
      <div class="row wrap">
        <div class="row-content">
          <h2>{{ t.admin.reasons[report.reason] }}</h2>
          {% if report.note %}<p class="user-text">{{ report.note }}</p>{% endif %}
          <p class="caption">{{ report.created_at | format_time(language) }}</p>
        </div>
        {{ ui.dismiss_form("/admin/replies/dismiss", [report], t.admin.dismiss) }}
      </div>
    </article>
  {% else %}
    {{ ui.empty_state("chat", t.admin.replies) }}
  {% endfor %}
  {{ ui.pagination(page) }}
{% endblock %}
