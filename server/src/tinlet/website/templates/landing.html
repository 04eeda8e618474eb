{% extends "base.html" %}
{% from "illustrations.html" import color_map, paint_row, paint_toggles, palette_strip %}
{% block title %}Your paints, your builds{% endblock %}
{% block head %}
  <meta name="description" content="Tinlet keeps track of the hobby paints you own, the ones to buy and the models you build.">
  <link rel="stylesheet" href="/static/landing.css">
{% endblock %}
{% block layout %}landing{% endblock %}
{% block content %}
  <section class="hero">
    <div class="stack">
      <p class="eyebrow">For scale modellers and miniature painters</p>
      <h1>Never buy the same paint twice.</h1>
      <p class="lead">
        Tinlet knows what is on your shelf, what your next build still needs and which paint comes
        closest. Even in a shop with no signal.
      </p>
      {% if settings.app_store_url or settings.play_store_url %}
        <div class="actions">
          {% if settings.app_store_url %}<a class="button primary" href="{{ settings.app_store_url }}">Get it for iPhone</a>{% endif %}
          {% if settings.play_store_url %}<a class="button primary" href="{{ settings.play_store_url }}">Get it for Android</a>{% endif %}
        </div>
      {% endif %}
      <p class="metadata">For iPhone and Android. Free for 14 days, then by subscription.</p>
    </div>
    <div class="phone" role="img" aria-label="A stash of paints in the Tinlet app">
      <p class="phone-title">Tinlet</p>
      <p class="phone-search">Do I have…?</p>
      <div class="card">
        {{ palette_strip(["#B3262D", "#D7512A", "#E8872B", "#8A5634", "#C7A040", "#E9CF5C", "#9C9A5A",
          "#73915E", "#2F7A45", "#1F8078", "#6FAFC9", "#3C7DB8", "#284A78", "#6B4C93", "#B0527E"]) }}
        <div class="counts">
          <p><b>221</b> Stash</p>
          <p><b>6</b> To-buy</p>
          <p><b>4</b> Lists</p>
        </div>
      </div>
      {% for color, code, name, metadata, state in [
        ("#B5A05A", "XF-60", "Dark yellow", "Tamiya · Acrylic", "owned"),
        ("#B72626", "70.957", "Flat Red", "Vallejo · Acrylic", "to-buy"),
        ("#6A8263", "78", "Cockpit Green", "Humbrol · Enamel", "owned"),
        ("#263848", "C14", "Navy Blue", "Mr Hobby · Lacquer", "none"),
      ] %}
        {% call paint_row(color, code, name, metadata) %}{{ paint_toggles(state) }}{% endcall %}
      {% endfor %}
    </div>
  </section>

  <section class="features" aria-label="Features">
    <article class="card">
      <div class="illustration" aria-hidden="true">
        {{ palette_strip(["#C4261D", "#EE6A1A", "#F5D320", "#AE9A5C", "#3C6B3A", "#2A8FD0", "#1F3F86"]) }}
        {{ palette_strip(["#823728", "#B6622D", "#CDB27A", "#8F7F57", "#4B523B", "#5B6F7B", "#313538"]) }}
        {{ palette_strip(["#F6D9C0", "#E1A679", "#E2739B", "#B32868", "#803A70", "#44306A", "#138DA0"]) }}
      </div>
      <h2>More than 50,000 paints</h2>
      <p>Find a pot or a boxed set by name, code or barcode, mark it as owned or to buy, and note where you keep it. Already have a list? Import it.</p>
    </article>
    <article class="card">
      <div class="illustration" aria-hidden="true">
        {% for color, code, name, metadata in [
          ("#AE9A5C", "XF-60", "Dark yellow", "Tamiya"),
          ("#A6925B", "71.025", "Dark Yellow", "Vallejo"),
          ("#A9945C", "H403", "Dark Yellow", "Mr Hobby"),
        ] %}
          {% call paint_row(color, code, name, metadata) %}<span class="badge accent">RAL 7028</span>{% endcall %}
        {% endfor %}
      </div>
      <h2>Equivalents, with the reason</h2>
      <p>Match across brands by makers’ charts and FS, RAL or RLM number. Convert a whole kit to the paints you own and the range you buy.</p>
    </article>
    <article class="card">
      <div class="illustration" aria-hidden="true">
        <div class="card">
          {{ palette_strip(["#464B33", "#66717A", "#8E9699", "#B1BC98", "#6A8263", "#F0B91F", "#1B1B1C"]) }}
          <p><b>Spitfire Mk. IX</b> · 1/48</p>
          <div class="progress"></div>
          <p class="metadata">5 of 7 paints owned</p>
        </div>
      </div>
      <h2>Every build, ready to paint</h2>
      <p>Paste a kit’s paint list and see what is missing. Tick off a painting plan, keep photos and a diary, and share the finished build.</p>
    </article>
    <article class="card">
      <div class="illustration" aria-hidden="true">{{ color_map() }}</div>
      <h2>See your colors at a glance</h2>
      <p>Spot the gaps in your stash on the color map, match a color in a photo, and plan a scheme or a mix with the paints you have.</p>
    </article>
  </section>

  <section class="invitation">
    <div>
      <h2>Know a good model shop?</h2>
      <p>Tell us about it, and every modeller can find it in the app.</p>
    </div>
    <a class="button primary" href="/shops/suggest">Suggest a shop</a>
  </section>
{% endblock %}
