{% extends "base.html" %}
{% block title %}Terms of use{% endblock %}
{% block layout %}readable prose{% endblock %}
{% block content %}
  <h1>Terms of use</h1>
  <p class="lead">These terms apply between you and {{ settings.operator_name }} when you use the Tinlet app or this website.</p>

  <h2>Trial and subscription</h2>
  <p>A new account is free for 14 days, and the trial never turns into a payment by itself. After that, editing needs a subscription. Without one you can still read and export everything.</p>
  <p>The App Store or Google Play charges the price shown in the app. A subscription renews automatically unless you cancel it in your store account at least 24 hours before the period ends. Refunds follow the store’s rules.</p>

  <h2>Your content</h2>
  <p>Your collection, photos and files stay yours. You allow us to store and copy them only to run Tinlet for you. Add nothing unlawful, and nothing you have no right to keep. The app’s Storage page shows how much space you have.</p>

  <h2>The catalog</h2>
  <p>Colors on a screen only approximate real paint. Matches, mixes, standards and paint types are a guide and can be wrong, so read the label and test on scrap first. Brand and product names belong to their owners, who do not endorse Tinlet.</p>

  <h2>Shop suggestions</h2>
  <p>Send only a shop’s public details. We may edit, publish or decline a suggestion. A listing is not a recommendation.</p>

  <h2>Fair use and availability</h2>
  <p>Don’t disrupt the service or try to reach other people’s data; we may close an account that does. We work to keep Tinlet available but cannot promise that it is never interrupted. Nothing here limits your rights as a consumer.</p>

  <h2>Leaving</h2>
  <p>You can <a href="/account-deletion">delete your account</a> at any time. Questions go to <a href="mailto:{{ settings.support_email }}">{{ settings.support_email }}</a>.</p>
{% endblock %}
