<!doctype html>
<html lang="en-IE">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <title>{{ name }} · Turas</title>
    <style>
      {% include "pages/group_progress/base.css" %}
      {% include "pages/group_progress/projector.css" %}
      {% include "pages/group_progress/print.css" %}
    </style>
    <script type="module" src="../assets/refresh.js"></script>
    <noscript><meta http-equiv="refresh" content="60" /></noscript>
  </head>
  <body>
    <main id="content">
      <div class="overview">
        <header>
          <p class="dates">{% include "pages/group_progress/dates.html" %}</p>
          <h1 dir="auto" {% if name.chars().count() > 32 %}class="long"{% endif %}>{{ name }}</h1>
          <p class="count">
            <strong>{{ totals.completed_street_count }}</strong> <span>of {{ totals.street_count }} street{{ totals.street_count|pluralize }} prayed</span>
          </p>
          <div class="bar"><div style="width: {{ completed_percent }}%"></div></div>
          <p class="details">{{ completed_percent }}% by length · {{ member_count }} walker{{ member_count|pluralize }}</p>
        </header>

        {% if !pending_streets.is_empty() %}
        <section class="pending-summary">
          <h2>Still waiting</h2>
          <p>
            {%- for street in pending_streets.iter().take(5) %}{% if !loop.first %} · {% endif %}{{ street.name }}{% endfor %}
            {%- if pending_streets.len() > 5 %} and {{ pending_streets.len() - 5 }}&nbsp;more{% endif -%}
          </p>
        </section>
        {% else if totals.street_count > 0 %}
        <section class="thanks">
          <h2>Every street has been prayed</h2>
          <p>Thank you to everyone who walked and prayed.</p>
        </section>
        {% endif %}

        <figure>
          {% if let Some(map) = map %}{{ map|safe }}{% endif %}
          <figcaption>
            <span class="legend completed">Prayed</span>
            <span class="legend pending">Waiting</span>
            <small>© OpenStreetMap contributors</small>
          </figcaption>
        </figure>

        {% if let Some(invitation) = invitation %}
        <aside>
          <div class="qr-code" role="img" aria-label="QR code of the invitation">{{ invitation.qr_code_svg|safe }}</div>
          <p>Join us in Turas with the code <strong translate="no">{{ invitation.formatted_code }}</strong></p>
        </aside>
        {% endif %}
      </div>

      {% if !pending_streets.is_empty() %}
      <section class="pending-list">
        <h2>Still waiting on {{ self.format_date(today) }}</h2>
        <ol {% if let Some(map) = map %}{% if !map.labels.is_empty() %}class="numbered"{% endif %}{% endif %}>
          {%- for street in pending_streets %}
          <li><span>{{ street.name }}</span> <small>{{ street.remaining_length }}</small></li>
          {%- endfor %}
        </ol>
      </section>
      {% endif %}
    </main>
  </body>
</html>
