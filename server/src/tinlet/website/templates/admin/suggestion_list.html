{% extends "admin/list.html" %}
{% from "admin/shop_parts.html" import shop_summary %}
{% set statuses = ["pending", "published", "rejected"] %}
{% block title %}Suggestions{% endblock %}
{% block row %}
  <a href="/admin/shop-suggestion/{{ row.id }}">
    {{ shop_summary(row) }}
    <time class="metadata">{{ row.created_at.date() }}</time>
    {% if row.corrected_shop_id %}<span class="badge">Correction</span>{% else %}<span class="badge accent">New shop</span>{% endif %}
  </a>
{% endblock %}
