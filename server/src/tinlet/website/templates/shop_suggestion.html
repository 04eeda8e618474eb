{% extends "base.html" %}
{% from "fields.html" import error_summary, shop_fields, text_area, text_field %}
{% block title %}{{ "Correct a shop" if shop else "Suggest a shop" }}{% endblock %}
{% block navigation %}{% endblock %}
{% block content %}
  <h1>{{ self.title() }}</h1>
  <p class="lead">
    {% if shop %}
      Change what is wrong about {{ shop.name }}. If it has closed, tell us in the note.
    {% else %}
      Tell us where you buy your kits and paints. We check every shop before it appears in the app.
    {% endif %}
  </p>
  {{ error_summary(form) }}
  {% if status_code == 429 %}
    <p class="notice error" role="alert">
      You can send {{ hourly_limit }} suggestions an hour. Keep this page open and send this one later.
    </p>
  {% endif %}
  <form class="stack" method="post" novalidate>
    {{ shop_fields(form, are_coordinates_optional=true) }}
    <fieldset class="card">
      <legend>From you</legend>
      {{ text_area(form, "comment", "Note", row_count=3, is_optional=true, hint="Only our staff reads it.") }}
      {{ text_field(form, "sender_email", "Your email", type="email", autocomplete="email", is_optional=true,
        hint="We write to you once, when the shop is published.") }}
    </fieldset>
    <div class="actions">
      <button class="button primary">{{ "Send correction" if shop else "Send suggestion" }}</button>
    </div>
  </form>
{% endblock %}
