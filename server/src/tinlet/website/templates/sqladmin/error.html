{% extends "message.html" %}
{% set heading, explanation = {
  403: ("That isn’t allowed", "Nothing was changed. Open the staff view and try again from there."),
  404: ("Nothing here", "This page doesn’t exist. Check the address."),
  409: ("Already reviewed", "This suggestion was published or rejected in the meantime."),
}.get(status_code, ("That didn’t work", "Nothing was changed. Go back and try again.")) %}
{% block title %}{{ heading }}{% endblock %}
{% block message %}{{ explanation }}{% endblock %}
{% block action %}<a class="button primary" href="/admin/">Back to suggestions</a>{% endblock %}
