{% from "pages/icons.html" import icon %}

{% macro form_error() %}
  {% if error and not error.field_errors %}
    <p class="notice danger" role="alert">{{ icon("alert") }} {{ t.errors[error.code] }}</p>
  {% endif %}
{% endmacro %}

{# The caller renders the control with the attributes that it is passed. #}
{% macro field(name, label, error_message=none) %}
  {% set field_error = (error.field_errors if error else []) | selectattr("field", "eq", name) | first | default(none) %}
  <div class="field">
    <label for="{{ name }}">{{ label }}</label>
    {{ caller({
      "id": name,
      "name": name,
      "aria-invalid": "true" if field_error else none,
      "aria-describedby": name ~ "-error" if field_error else none,
    } | xmlattr) }}
    {% if field_error %}
      <p class="field-error" id="{{ name }}-error" role="alert">{{ error_message or t.field_errors[field_error.code] }}</p>
    {% endif %}
  </div>
{% endmacro %}

{% macro email_field() %}
  {% call(attributes) field("email", t.common.email) %}
    <input {{ attributes }} type="email" value="{{ form.get('email', '') }}" autocomplete="email" required>
  {% endcall %}
{% endmacro %}

{% macro code_field(error_message=none) %}
  <input type="hidden" name="email" value="{{ form.get('email', '') }}">
  {% call(attributes) field("code", t.common.code, error_message) %}
    <input {{ attributes }} class="code-input" value="{{ form.get('code', '') }}" inputmode="numeric"
           autocomplete="one-time-code" required autofocus>
  {% endcall %}
{% endmacro %}
