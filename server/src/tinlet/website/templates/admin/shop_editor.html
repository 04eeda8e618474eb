{% extends "admin/layout.html" %}
{% from "fields.html" import error_summary, shop_fields %}
{% block title %}{{ shop.name if shop else "Add a shop" }}{% endblock %}
{% block layout %}readable{% endblock %}
{% block content %}
  <h1>{{ self.title() }}</h1>
  {% if shop %}<p class="metadata">ID for CSV imports: {{ shop.id }}</p>{% endif %}
  {{ error_summary(form) }}
  {% if shop and shop.is_removed %}
    <p class="notice">This shop has been removed. Publishing lists it again.</p>
  {% endif %}
  <form class="stack" method="post" novalidate>
    {{ shop_fields(form) }}
    <div class="actions">
      <button class="button primary">Publish</button>
      {% if shop and not shop.is_removed %}
        <a class="button danger" href="/admin/shop/{{ shop.id }}/remove">Remove from directory</a>
      {% endif %}
    </div>
  </form>
{% endblock %}
