{% extends "pages/layout.html" %}

{% block title %}Terms of use{% endblock %}

{% block heading %}
<h1>Terms of use</h1>
<p>What we ask of each other when you use Turas.</p>
{% endblock %}

{% block content %}
<section class="summary">
  <h2>In short</h2>
  <p>Turas is free. Walk safely, record only real walks, and be kind to the people you walk among.</p>
</section>
<section>
  <h2>Your account</h2>
  <p>These terms are between you and {{ config.operator_name }}. You must be 16 or over to create an account. Keep your password to yourself. You may <a href="account-deletion">delete your account</a> at any time.</p>
</section>
<section>
  <h2>Walking safely</h2>
  <p>Watch the road rather than the screen, and respect private land. Maps and distances can be wrong, so do not rely on Turas to find your way or in an emergency.</p>
</section>
<section>
  <h2>Sharing with others</h2>
  <p>Your walks belong to you. When you share one, you allow us to show it to other walkers, as our <a href="privacy">privacy policy</a> describes, until you stop sharing it. You must not:</p>
  <ul>
    <li>use an offensive or sectarian name, or pose as someone else;</li>
    <li>use a route to point out, follow or intimidate anyone;</li>
    <li>try to work out who an anonymous walker is, or where anyone lives;</li>
    <li>record journeys that you did not make, or disrupt the service.</li>
  </ul>
  <p>We do not tolerate abuse or objectionable content. You can report any route or name in the app, hide a route, and block a named walker. We may hide a route, change a name or close an account that breaks these terms.</p>
</section>
<section>
  <h2>Points</h2>
  <p>Points are an encouragement. They have no cash value, and we may correct them.</p>
</section>
<section>
  <h2>The service</h2>
  <p>We take care to keep Turas running, but cannot promise that it will always be available or free of faults. If these terms change, we will publish the new ones here. Nothing in them limits your rights under the law where you live.</p>
</section>
{% endblock %}
