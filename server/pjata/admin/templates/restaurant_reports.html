{% set dismiss_path = restaurant_path ~ "/dismiss" %}
{% set open_reports = review.reports.rows | map("first") | rejectattr("resolved_at") | list %}
<section>
  <div class="section-header">
    <h2>{{ t.admin.queue.title }}</h2>
    {% if open_reports | length > 1 %}
      {{ ui.dismiss_form(dismiss_path, open_reports, t.admin.dismiss_all.format(count=open_reports | length)) }}
    {% endif %}
  </div>
  <ul class="card list">
    {% for report, reporter_email in review.reports.rows %}
      <li class="row wrap">
        <div class="row-content">
          <div class="inline">
            <h3>{{ t.admin.reasons[report.reason] }}</h3>
            {% if report.target_type == "offer" %}
              <span class="badge warning">{{ texts.about_offer.format(title=report.offer_title[language]) }}</span>
            {% endif %}
            {% if report.resolved_at %}<span class="badge">{{ texts.resolved }}</span>{% endif %}
          </div>
          {% if report.note %}<p class="user-text">{{ report.note }}</p>{% endif %}
          <p class="caption">{{ reporter_email }} · {{ report.created_at | format_time(language) }}</p>
        </div>
        {% if not report.resolved_at %}{{ ui.dismiss_form(dismiss_path, [report], t.admin.dismiss) }}{% endif %}
      </li>
    {% else %}
      <li class="row muted">{{ texts.no_reports }}</li>
    {% endfor %}
  </ul>
</section>
{{ ui.pagination(review.reports) }}
