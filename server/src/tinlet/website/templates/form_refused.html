{% extends "message.html" %}
{% set heading, explanation = {
  413: ("That is too much text", "Nothing was sent. Go back and shorten it. A note can have up to 2,000 characters."),
  429: ("Too many attempts", "Nothing was sent. Go back to the form and send it again in an hour."),
}[status_code] %}
{% block title %}{{ heading }}{% endblock %}
{% block message %}{{ explanation }}{% endblock %}
