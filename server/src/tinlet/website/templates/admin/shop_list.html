{% extends "admin/list.html" %}
{% from "admin/shop_parts.html" import shop_summary %}
{% set statuses = ["listed", "removed"] %}
{% block title %}Shops{% endblock %}
{% block action %}<a class="button primary small" href="/admin/shop/new">Add a shop</a>{% endblock %}
{% block row %}
  <a href="/admin/shop/{{ row.id }}/edit">
    {{ shop_summary(row) }}
    {% if row.has_webshop %}<span class="badge">Webshop</span>{% endif %}
  </a>
{% endblock %}
