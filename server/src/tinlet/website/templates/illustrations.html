{% macro swatch_fan() %}
  <svg class="swatch-fan" width="132" height="84" viewBox="0 0 132 84" aria-hidden="true">
    <rect class="blue" x="10" y="20" width="52" height="52" rx="14" transform="rotate(-14 36 46)"/>
    <rect class="green" x="70" y="20" width="52" height="52" rx="14" transform="rotate(14 96 46)"/>
    <rect class="yellow" x="38" y="8" width="56" height="56" rx="15"/>
  </svg>
{% endmacro %}

{% macro palette_strip(colors) %}
  <svg class="palette-strip" viewBox="0 0 {{ colors | length }} 1" preserveAspectRatio="none" shape-rendering="crispEdges">
    {% for color in colors %}<rect x="{{ loop.index0 }}" width="1" height="1" fill="{{ color }}"/>{% endfor %}
  </svg>
{% endmacro %}

{% macro paint_row(color, code, name, metadata) %}
  <div class="paint-row">
    <svg class="swatch" width="44" height="44"><rect x="0.5" y="0.5" width="43" height="43" rx="12" fill="{{ color }}"/></svg>
    <div>
      <p><b>{{ code }}</b> {{ name }}</p>
      <p class="metadata">{{ metadata }}</p>
    </div>
    {{ caller() }}
  </div>
{% endmacro %}

{% macro paint_toggles(state) %}
  <svg class="toggle{{ ' to-buy' if state == 'to-buy' }}" viewBox="0 0 34 34">
    <path d="M9 10h2.5l2.2 10h8.8l2-7H12.5M14.5 24h.01M22 24h.01"/>
  </svg>
  <svg class="toggle{{ ' owned' if state == 'owned' }}" viewBox="0 0 34 34"><path d="m11 17.5 4 4 8-8.5"/></svg>
{% endmacro %}

{% macro color_map() %}
  <svg class="color-map" viewBox="-100 -100 200 200">
    {% for radius in [32, 64, 96] %}<circle class="ring" r="{{ radius }}"/>{% endfor %}
    {# Steps of the golden angle spread the dots evenly. #}
    {% for index in range(3, 72) %}
      {% set hue = index * 137.5 % 360 %}
      {% set chroma = (index ** 0.5 * 10.4) | round(1) %}
      <circle cx="{{ chroma }}" r="5.5" transform="rotate({{ -hue }})" fill="hsl({{ hue }} {{ chroma * 0.8 }}% 52%)"/>
    {% endfor %}
  </svg>
{% endmacro %}
