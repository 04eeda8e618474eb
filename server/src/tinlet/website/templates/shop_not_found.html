{% extends "message.html" %}
{% block title %}This shop isn’t listed{% endblock %}
{% block message %}It may have been removed from the directory. If it is still open, let us know.{% endblock %}
{% block action %}<a class="button primary" href="/shops/suggest">Suggest a shop</a>{% endblock %}
