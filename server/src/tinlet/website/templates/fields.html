{% macro field(form, name, label, hint="", is_optional=false) %}
  {% set error = form.errors.get(name) %}
  {% set attributes = {
    "id": name,
    "name": name,
    "required": none if is_optional else "",
    "aria-invalid": "true" if error else none,
    "aria-describedby": name ~ "-message" if error or hint else none,
  } %}
  <div class="field">
    <label for="{{ name }}">{{ label }}{% if is_optional %} <span>optional</span>{% endif %}</label>
    {{ caller(attributes | xmlattr, form.values.get(name, "")) }}
    {% if error or hint %}
      <p id="{{ name }}-message" class="{{ 'field-error' if error else 'metadata' }}">{{ error or hint }}</p>
    {% endif %}
  </div>
{% endmacro %}

{% macro text_field(form, name, label, type="text", autocomplete="off") %}
  {% call(attributes, value) field(form, name, label, **kwargs) %}
    <input type="{{ type }}" value="{{ value }}" autocomplete="{{ autocomplete }}"{{ attributes }}>
  {% endcall %}
{% endmacro %}

{% macro text_area(form, name, label, row_count=2) %}
  {% call(attributes, value) field(form, name, label, **kwargs) %}
    <textarea rows="{{ row_count }}"{{ attributes }}>{{ value }}</textarea>
  {% endcall %}
{% endmacro %}

{% macro error_summary(form) %}
  {% if form.errors %}
    <p class="notice error" role="alert">Something needs another look. Check the marked fields.</p>
  {% endif %}
{% endmacro %}

{% macro shop_fields(form, are_coordinates_optional=false) %}
  {% for name, value in form.hidden_values.items() %}
    <input type="hidden" name="{{ name }}" value="{{ value }}">
  {% endfor %}
  <fieldset class="card">
    <legend>The shop</legend>
    {{ text_field(form, "name", "Shop name") }}
    {% call(attributes, value) field(form, "country", "Country") %}
      <select{{ attributes }}>
        <option value="">Choose a country</option>
        {% for code, name in country_names.items() -%}
          <option value="{{ code }}"{{ " selected" if code == value }}>{{ name }}</option>
        {%- endfor %}
      </select>
    {% endcall %}
    {{ text_area(form, "address", "Street and town") }}
    {{ text_field(form, "coordinates", "Coordinates", is_optional=are_coordinates_optional,
      hint="Press and hold the shop in a maps app, then copy its coordinates.") }}
  </fieldset>
  <fieldset class="card">
    <legend>How to reach it</legend>
    {{ text_area(form, "websites", "Websites", is_optional=true, hint="One on each line.") }}
    {{ text_field(form, "phone", "Phone", type="tel", is_optional=true, hint="With the country code.") }}
    <label class="checkbox">
      <input type="checkbox" name="has_webshop" value="yes"{{ " checked" if form.values.get("has_webshop") }}>
      It has a webshop
    </label>
  </fieldset>
{% endmacro %}
