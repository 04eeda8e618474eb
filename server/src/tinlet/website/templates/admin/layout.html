{% extends "base.html" %}
{% block head %}<link rel="stylesheet" href="/static/admin.css">{% endblock %}
{% block layout %}wide{% endblock %}
{% block navigation %}
  {% for path, label in [("/admin/shop-suggestion/", "Suggestions"), ("/admin/shop/", "Shops")] %}
    <a href="{{ path }}list"{% if request.url.path.startswith(path) %} aria-current="true"{% endif %}>{{ label }}</a>
  {% endfor %}
  <a href="/admin/logout">Sign out</a>
{% endblock %}
