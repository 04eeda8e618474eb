{% extends "message.html" %}
{% block title %}Thank you{% endblock %}
{% block message %}We’ll check the details. Once published, they appear in everyone’s app.{% endblock %}
{% block action %}<a class="button" href="/shops/suggest">Suggest another shop</a>{% endblock %}
