{# A child template sets statuses, whose first item is the default filter. #}
{% extends "admin/layout.html" %}
{% from "illustrations.html" import swatch_fan %}
{% block content %}
  {% set status = request.query_params.get("status", statuses[0]) %}
  {% set search = request.query_params.get("search", "") %}
  <div class="toolbar">
    <h1>{{ self.title() }}</h1>
    {% block action %}{% endblock %}
  </div>
  {% for flash in get_flashed_messages(request) %}
    <p class="notice success" role="status">{{ flash.message }}</p>
  {% endfor %}
  <div class="toolbar">
    <nav class="chips" aria-label="Status">
      {% for option in statuses %}
        <a href="?status={{ option }}"{% if option == status %} aria-current="true"{% endif %}>
          {{ option | capitalize }}{% if option == status %} · {{ pagination.count }}{% endif %}
        </a>
      {% endfor %}
    </nav>
    <form class="search" role="search">
      <input type="hidden" name="status" value="{{ status }}">
      <input type="search" name="search" value="{{ search }}" placeholder="Search by name or address" aria-label="Search by name or address">
    </form>
  </div>
  {% if pagination.rows %}
    <ul class="card rows">
      {% for row in pagination.rows %}<li>{% block row scoped %}{% endblock %}</li>{% endfor %}
    </ul>
  {% else %}
    <div class="card centered empty-state">
      {{ swatch_fan() }}
      <p>No {{ status }} {{ self.title() | lower }}{% if search %} match “{{ search }}”{% endif %}.</p>
    </div>
  {% endif %}
  {% if pagination.has_previous or pagination.has_next %}
    <nav class="actions" aria-label="Pages">
      {% if pagination.has_previous %}<a class="button small" href="{{ pagination.previous_page.url }}">Previous page</a>{% endif %}
      {% if pagination.has_next %}<a class="button small" href="{{ pagination.next_page.url }}">Next page</a>{% endif %}
    </nav>
  {% endif %}
{% endblock %}
