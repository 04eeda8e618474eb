{% extends "message.html" %}
{% block title %}This page doesn’t exist{% endblock %}
{% block message %}Check the address, or start again from the home page.{% endblock %}
{% block action %}<a class="button primary" href="/">Go to the home page</a>{% endblock %}
