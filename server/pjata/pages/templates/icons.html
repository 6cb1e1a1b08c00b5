{% set ICON_PATHS = {
  "flag": "M5 21V4h13l-3 4.5 3 4.5H5",
  "chat": "M6 4h12a3 3 0 0 1 3 3v7a3 3 0 0 1-3 3h-7l-4 4v-4H6a3 3 0 0 1-3-3V7a3 3 0 0 1 3-3Z",
  "restaurant": "M4 3v5a3.5 3.5 0 0 0 7 0V3M7.5 3v18M19 21V3c-3 2-4 6-4 11h4",
  "clock": "M12 3a9 9 0 1 0 0 18 9 9 0 0 0 0-18ZM12 7v5l3 2",
  "search": "M11 4a7 7 0 1 0 0 14 7 7 0 0 0 0-14ZM16 16l5 5",
  "mail": "M5 5h14a2 2 0 0 1 2 2v10a2 2 0 0 1-2 2H5a2 2 0 0 1-2-2V7a2 2 0 0 1 2-2ZM4 8l8 5 8-5",
  "check": "m5 13 4.5 4.5L19 7",
  "chevron": "m9 5 7 7-7 7",
  "sign_out": "M10 4H6a2 2 0 0 0-2 2v12a2 2 0 0 0 2 2h4M10 12h11m-4-4 4 4-4 4",
  "alert": "M12 3a9 9 0 1 0 0 18 9 9 0 0 0 0-18ZM12 7.5v5M12 16v.5",
} %}

{% macro icon(name) %}
  <svg class="icon" viewBox="0 0 24 24" aria-hidden="true"><path d="{{ ICON_PATHS[name] }}"/></svg>
{% endmacro %}

{% macro emblem(name) %}
  <span class="emblem">{{ icon(name) }}</span>
{% endmacro %}
