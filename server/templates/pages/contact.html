{% extends "pages/layout.html" %}

{% block title %}Contact us{% endblock %}

{% block heading %}
<h1>Contact us</h1>
<p>A question, an idea or a problem? We would be glad to hear from you.</p>
{% endblock %}

{% block content %}
<section>
  <h2>By email</h2>
  <p>Write to {{ config.operator_name }} at {% include "pages/contact_link.html" %}. If a town is missing or in the wrong place, tell us its name and county.</p>
  <p><a class="button" href="mailto:{{ config.operator_email }}?subject=Turas">Write an email</a></p>
</section>
{% endblock %}
