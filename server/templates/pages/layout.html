<!doctype html>
<html lang="en-IE">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{% block title %}{% endblock %} · Turas</title>
    {% block head %}{% endblock %}
    <style>
      {% include "pages/style.css" %}
    </style>
  </head>
  <body>
    <header>
      <div class="brand">
        <span aria-hidden="true">{% include "pages/logo.svg" %}</span>
        Turas
      </div>
      {% block heading %}{% endblock %}
    </header>
    <main>{% block content %}{% endblock %}</main>
    <footer>
      <nav aria-label="Turas policies">
        <a href="privacy">Privacy</a>
        <a href="terms">Terms</a>
        <a href="account-deletion">Delete your account</a>
      </nav>
      <p>Turas is run by {{ config.operator_name }}. Write to us at {% include "pages/contact_link.html" %}.</p>
    </footer>
  </body>
</html>
