<section>
  <div class="section-header"><h2>{{ texts.decision }}</h2></div>
  {% if restaurant.status == "suspended" %}
    <form class="card stack" method="post" action="{{ restaurant_path }}/reinstate">
      {{ ui.csrf_field() }}
      <p class="notice danger user-text">{{ restaurant.suspension_reason or "" }}</p>
      <p class="muted">{{ texts.reinstate_text }}</p>
      <button class="button">{{ texts.reinstate }}</button>
    </form>
  {% else %}
    <form class="card stack" method="post" action="{{ restaurant_path }}/suspend" novalidate>
      {{ ui.csrf_field() }}
      <p class="muted">{{ texts.suspend_text }}</p>
      {% call(attributes) field("reason", texts.reason) %}
        <textarea {{ attributes }} rows="3" maxlength="1000" required {% if error %}autofocus{% endif %}>{{ form.get("reason", "") }}</textarea>
      {% endcall %}
      <button class="button destructive">{{ texts.suspend }}</button>
    </form>
  {% endif %}
</section>
