{% extends "base.html" %}
{% block title %}Delete your account{% endblock %}
{% block layout %}readable prose{% endblock %}
{% block content %}
  <h1>Delete your account</h1>
  <p class="lead">You can delete your Tinlet account in the app, with or without a subscription. It can’t be undone.</p>
  <ol class="card steps">
    <li>Open <b>Settings</b> in Tinlet. To keep a copy of your collection, export it first.</li>
    <li>Tap <b>Account</b>, then <b>Delete account</b>.</li>
    <li>Confirm. If you signed in with Apple, you are asked to sign in once more.</li>
  </ol>
  <p class="notice">Deleting your account doesn’t cancel a subscription. Cancel it in the App Store or Google Play.</p>

  <h2>What is erased</h2>
  <p>Your account, your receipts, our copy of your collection with all its versions, and our copies of your photos and files, all at once. Your other devices erase their copies the next time they connect.</p>

  <h2>What remains</h2>
  <p>The files in your own iCloud Drive or Google Drive, which are yours to keep or remove. We keep a one-way code derived from your sign-in and the date your trial ended, so that the trial can be used once. We also keep the account’s random identifier and, for up to 180 days, one-way codes of its sessions, to tell your other devices about the deletion. Erased data leaves our backups within 31 days.</p>

  <h2>If you no longer have the app</h2>
  <p>Write to <a href="mailto:{{ settings.support_email }}?subject=Delete%20my%20account">{{ settings.support_email }}</a> from the address you signed in with, and we will delete the account for you.</p>
{% endblock %}
