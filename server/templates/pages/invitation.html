{% extends "pages/layout.html" %}

{% block title %}You’re invited{% endblock %}

{% block head %}<base href="../" /><meta name="robots" content="noindex" />{% endblock %}

{% block heading %}
<h1>You’re invited</h1>
<p>Join a group that is praying for every street, one walk at a time.</p>
{% endblock %}

{% block content %}
<section class="invitation">
  <h2>Your code</h2>
  <p class="join-code" translate="no">{{ formatted_code }}</p>
  <p><a class="button" href="turas://join/{{ join_code }}">Open in Turas</a></p>
</section>
<section>
  <h2>If the app does not open</h2>
  <ol>
    <li>Install <strong>Turas</strong> on your phone.</li>
    <li>Open <strong>Community</strong>, then <strong>Groups</strong>.</li>
    <li>Choose <strong>Join with a code</strong>, and type the code above.</li>
  </ol>
  <p>Before you join, Turas shows you the group and what it will see.</p>
</section>
{% endblock %}
