{% extends "admin/layout.html" %}
{% from "admin/shop_parts.html" import suggestion_table %}
{% from "fields.html" import error_summary, shop_fields %}
{% block title %}{{ suggested_shop.name }}{% endblock %}
{% block content %}
  {% set path = "/admin/shop-suggestion/" ~ suggestion.id %}
  <div>
    <p class="eyebrow">{{ "Correction" if suggestion.corrected_shop else "New shop" }} · {{ suggestion.created_at.date() }}</p>
    <h1>{{ suggested_shop.name }}</h1>
  </div>
  {{ error_summary(form) }}
  {% if suggestion.status != "pending" %}
    <p class="notice">This suggestion was {{ suggestion.status }}.</p>
  {% elif not suggestion.corrected_shop %}
    {% for shop in same_name_shops %}
      <p class="notice">Possible duplicate: <a href="/admin/shop/{{ shop.id }}/edit">{{ shop.name }}, {{ shop.address }}</a></p>
    {% endfor %}
  {% elif suggestion.corrected_shop.is_removed %}
    <p class="notice">This shop has been removed. Publishing lists it again.</p>
  {% elif suggestion.corrected_shop.updated_at > suggestion.created_at %}
    <p class="notice">This shop changed after the correction was sent. Publishing applies only the highlighted values and your edits.</p>
  {% endif %}
  <div class="columns">
    <div class="stack">
      <section class="card">
        <h2>{{ "What changes" if suggestion.corrected_shop else "What was sent" }}</h2>
        {{ suggestion_table(suggested_shop, suggestion.corrected_shop) }}
      </section>
      {% if suggestion.comment or suggestion.sender_email %}
        <section class="card">
          <h2>From the sender</h2>
          {% if suggestion.comment %}<p class="comment">{{ suggestion.comment }}</p>{% endif %}
          {% if suggestion.sender_email %}<p class="metadata">{{ suggestion.sender_email }} gets a mail when you publish.</p>{% endif %}
        </section>
      {% endif %}
    </div>
    {% if suggestion.status == "pending" %}
      {# Enter submits with the first button, so that one must not publish or reject. #}
      <form class="stack" method="post" action="{{ path }}/save" novalidate>
        {{ shop_fields(form) }}
        <div class="actions">
          <button class="button">Save for later</button>
          <button class="button danger" formaction="{{ path }}/reject">Reject</button>
          <button class="button primary" formaction="{{ path }}/publish">Publish</button>
        </div>
      </form>
    {% endif %}
  </div>
{% endblock %}
