{% extends "base.html" %}
{% from "illustrations.html" import swatch_fan %}
{% block navigation %}{% endblock %}
{% block layout %}narrow centered{% endblock %}
{% block content %}
  {{ swatch_fan() }}
  <h1>{{ self.title() }}</h1>
  <p class="lead">{% block message %}{% endblock %}</p>
  {% block action %}{% endblock %}
{% endblock %}
