{% extends "pages/layout.html" %}

{% block title %}This link does not work{% endblock %}

{% block head %}<base href="../" /><meta name="robots" content="noindex" />{% endblock %}

{% block heading %}
<h1>This link does not work</h1>
<p>It may have been turned off, or part of it may be missing.</p>
{% endblock %}

{% block content %}
<section>
  <h2>What to do</h2>
  <p>Ask the group’s organiser to send you a new one.</p>
</section>
{% endblock %}
