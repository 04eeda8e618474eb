{% macro shop_summary(shop) %}
  <span class="country-tile" aria-hidden="true">{{ shop.country }}</span>
  <div>
    <p><b>{{ shop.name }}</b></p>
    <p class="metadata">{{ shop.address }} · {{ country_names[shop.country] }}</p>
  </div>
{% endmacro %}

{% macro field_value(shop, label) -%}
  {{ {
    "Name": shop.name,
    "Country": country_names[shop.country],
    "Address": shop.address,
    "Coordinates": shop.lat ~ ", " ~ shop.lon if shop.lat is not none,
    "Websites": shop.websites | join("\n"),
    "Phone": shop.phone,
    "Webshop": "Yes" if shop.has_webshop else "No",
  }[label] or "–" }}
{%- endmacro %}

{% macro suggestion_table(suggested_shop, shop) %}
  <table>
    {% if shop %}
      <thead><tr><th scope="col">Field</th><th scope="col">Current</th><th scope="col">Suggested</th></tr></thead>
    {% endif %}
    <tbody>
      {% for label in ["Name", "Country", "Address", "Coordinates", "Websites", "Phone", "Webshop"] %}
        {% set suggested_value = field_value(suggested_shop, label) %}
        <tr>
          <th scope="row">{{ label }}</th>
          {% if shop %}<td>{{ field_value(shop, label) }}</td>{% endif %}
          {% if shop and field_value(shop, label) != suggested_value %}
            <td><mark>{{ suggested_value }}</mark></td>
          {% else %}
            <td>{{ suggested_value }}</td>
          {% endif %}
        </tr>
      {% endfor %}
    </tbody>
  </table>
{% endmacro %}
