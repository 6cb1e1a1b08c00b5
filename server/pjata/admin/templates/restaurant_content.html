<section>
  <div class="section-header"><h2>{{ texts.offers }}</h2></div>
  <ul class="card list">
    {% for offer, status in review.offers %}
      <li class="row">
        {{ ui.photo(offer.photo_key) }}
        <div class="row-content">
          <div class="inline">
            <h3>{{ ui.both_languages(offer.title) }}</h3>
            {{ ui.badge(t.admin.offer_statuses, status) }}
          </div>
          <p class="user-text">{{ ui.both_languages(offer.description, "\n") }}</p>
          <p class="caption">{{ offer.starts_at | format_time_range(offer.ends_at, language) }}</p>
        </div>
        <p class="price">
          {{ offer.offer_price_lek | format_price(language) }}
          {% if offer.original_price_lek %}<s class="caption">{{ offer.original_price_lek | format_price(language) }}</s>{% endif %}
        </p>
      </li>
    {% else %}
      <li class="row muted">{{ texts.no_offers }}</li>
    {% endfor %}
  </ul>
</section>
<section>
  <div class="section-header"><h2>{{ texts.menu }}</h2></div>
  {% if review.menu_items %}
    <details class="card list">
      <summary>{{ ui.plural(texts.menu_item_count, review.menu_items | length) }}</summary>
      {% for item in review.menu_items %}
        <div class="row">
          {{ ui.photo(item.photo_key) }}
          <div class="row-content">
            <h3>{{ ui.both_languages(item.name) }}</h3>
            <p class="caption user-text">{{ ui.both_languages(item.description, "\n") }}</p>
          </div>
          <p class="price">{{ item.price_lek | format_price(language) }}</p>
        </div>
      {% endfor %}
    </details>
  {% else %}
    <div class="card list"><p class="row muted">{{ texts.no_menu }}</p></div>
  {% endif %}
</section>
