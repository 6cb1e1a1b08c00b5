{# The response to a form has no URL that could be loaded again in the other language. #}
{% if request.method == "GET" %}
  <nav class="language-switch" aria-label="{{ t.common.language }}">
    {% for code, name in [("sq", "Shqip"), ("en", "English")] %}
      <a href="?{{ request.url.include_query_params(lang=code).query }}" lang="{{ code }}"
         {% if code == language %}aria-current="true"{% endif %}>{{ name }}</a>
    {% endfor %}
  </nav>
{% endif %}
