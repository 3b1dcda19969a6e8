{% extends "pages/layout.html" %}

{% block title %}Delete your account{% endblock %}

{% block heading %}
<h1>Delete your account</h1>
<p>You can leave Turas at any time, with or without the app.</p>
{% endblock %}

{% block content %}
<section>
  <h2>In the app</h2>
  <ol>
    <li>Open <strong>Profile</strong>.</li>
    <li>To keep a copy of your walks, choose <strong>Download my data</strong> first.</li>
    <li>Choose <strong>Delete account</strong> and confirm. It takes effect at once.</li>
  </ol>
</section>
<section>
  <h2>Without the app</h2>
  <p>Write to {% include "pages/contact_link.html" %} from the address you signed up with. We will check that the request is yours, and delete your account within one month.</p>
  <p><a class="button" href="mailto:{{ config.operator_email }}?subject=Please%20delete%20my%20Turas%20account">Request deletion by email</a></p>
</section>
<section class="summary">
  <h2>What is deleted</h2>
  <p>Your profile, walks, routes, notes, prayer markers, points and any download you asked for. You leave the community map, the leaderboard and your groups, which lose the streets that only you prayed. A group that you organised alone passes to its longest-standing member. This cannot be undone.</p>
  <p>We keep your email address only until we have sent you a confirmation, and for three days at most. Copies in our backups go when those backups expire.</p>
</section>
{% endblock %}
