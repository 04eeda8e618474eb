{% extends "admin/layout.html" %}
{% block title %}Remove {{ shop.name }}?{% endblock %}
{% block layout %}readable{% endblock %}
{% block content %}
  <h1>{{ self.title() }}</h1>
  <p class="lead">{{ shop.address }} · {{ country_names[shop.country] }}</p>
  <form class="stack" method="post">
    <p class="card">The shop leaves the directory in every app. Models that name it keep showing it, and you can list it again under Removed.</p>
    <div class="actions">
      <a class="button" href="/admin/shop/{{ shop.id }}/edit">Keep it</a>
      <button class="button danger">Remove from directory</button>
    </div>
  </form>
{% endblock %}
