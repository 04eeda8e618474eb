{% set settings = request.app.state.context.settings -%}
<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{% block title %}{% endblock %} · Tinlet</title>
    <link rel="icon" href="/static/icon.svg" type="image/svg+xml">
    <link rel="stylesheet" href="/static/tokens.generated.css">
    <link rel="stylesheet" href="/static/base.css">
    <link rel="stylesheet" href="/static/controls.css">
    {% block head %}{% endblock %}
  </head>
  <body>
    <header class="site-header">
      <a class="brand" href="/"><img src="/static/icon.svg" alt="" width="32" height="32">Tinlet</a>
      <nav aria-label="Main">
        {% block navigation %}
          <a class="button small" href="/shops/suggest">Suggest a shop</a>
        {% endblock %}
      </nav>
    </header>
    <main class="{% block layout %}readable{% endblock %}">
      {% block content %}{% endblock %}
    </main>
    <footer class="site-footer">
      <span>© {{ settings.operator_name }}</span>
      <nav aria-label="Legal">
        <a href="/privacy">Privacy</a>
        <a href="/terms">Terms</a>
        <a href="/account-deletion">Delete account</a>
        <a href="mailto:{{ settings.support_email }}">Contact</a>
      </nav>
    </footer>
  </body>
</html>
