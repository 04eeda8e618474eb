{% extends "base.html" %}
{% block title %}Staff sign-in{% endblock %}
{% block navigation %}{% endblock %}
{% block layout %}narrow{% endblock %}
{% block content %}
  <h1>Staff sign-in</h1>
  <p class="lead">Review suggestions and keep the shop directory up to date.</p>
  {% if status_code == 400 %}
    <p class="notice error" role="alert">The email or password is wrong.</p>
  {% elif status_code == 429 %}
    <p class="notice error" role="alert">Too many failed attempts. Try again in 15 minutes.</p>
  {% endif %}
  <form class="card" method="post">
    <div class="field">
      <label for="email">Email</label>
      <input id="email" name="email" type="email" value="{{ email }}" autocomplete="username" required>
    </div>
    <div class="field">
      <label for="password">Password</label>
      <input id="password" name="password" type="password" autocomplete="current-password" required>
    </div>
    <button class="button primary">Sign in</button>
  </form>
{% endblock %}
