{% extends "pages/layout.html" %}

{% block title %}Privacy policy{% endblock %}

{% block heading %}
<h1>Privacy policy</h1>
<p>A walk can show where you live and what you believe. Here is how we look after it.</p>
{% endblock %}

{% block content %}
<section class="summary">
  <h2>In short</h2>
  <ul>
    <li>Your routes are private until you choose to share them.</li>
    <li>Other walkers never see your prayer focus, notes or markers.</li>
    <li>There are no adverts, and we never sell your data.</li>
    <li>You can download or delete everything from Profile in the app.</li>
  </ul>
</section>
<section>
  <h2>What we keep</h2>
  <p>Without an account, your walks stay on your phone. With one, we keep:</p>
  <ul>
    <li>your email address, display name, settings and a scrambled form of your password;</li>
    <li>your saved walks: the route, times, time zone, points, prayer focus, note and markers;</li>
    <li>the areas around your starts, finishes and long stops, on every walk, that we hide from other walkers;</li>
    <li>the groups you join, the walks you count for them, and the streets you take or mark as prayed;</li>
    <li>reports you make, walkers you block and routes you hide;</li>
    <li>a random code for your phone, to deliver community notifications.</li>
  </ul>
  <p>To prevent abuse, we also count requests such as sign-in attempts, under a scrambled form of your account, email or internet address. We erase each count within about a day. So that nobody else can lock you out, we remember the internet addresses that you use for 30 days, scrambled in the same way.</p>
</section>
<section>
  <h2>Your location</h2>
  <p>Turas records your location only during a walk, including while the screen is off. It stops when you finish or discard the walk.</p>
</section>
<section>
  <h2>What other walkers see</h2>
  <ul>
    <li><strong>Private:</strong> none of your routes. Every account starts this way.</li>
    <li><strong>Public anonymous:</strong> the routes you share, for 90 days, as “Anonymous walker”.</li>
    <li><strong>Public with name:</strong> the same routes, with your display name.</li>
  </ul>
  <p>The leaderboard shows your points, whole kilometres and number of walks, even if you choose Private. It shows your name only if you choose Public with name.</p>
  <p>Trimming hides at least the first and last 200 m of a shared route, and any long stop. Once two of your walks have started or finished at one place, it also hides your calls there on other walks. It may not hide a house that stands on its own, so think before you share a walk from your door.</p>
  <p>We never show the time of a walk. But someone who keeps watching can see when your route appears, which is usually soon after you finish. They can also match it to the leaderboard row that changed at the same moment, even if you are anonymous.</p>
</section>
<section>
  <h2>Streets and groups</h2>
  <p>We work out which streets each walk followed, from its whole route. Only you see that list.</p>
  <p>Joining a group is a separate choice, and changes nothing in your profile.</p>
  <ul>
    <li>A group gets only the walks that you count for it, and only the streets along their trimmed routes, even if you have turned trimming off.</li>
    <li>Members see that a street is prayed or taken, but not by whom or when. In a small group, or by watching the map, someone may guess.</li>
    <li>Organisers see your display name. If you are an organiser, every member sees it.</li>
    <li>Anyone with the group’s code can see its map. So can anyone with the link to its public page, if an organiser turns that on. Neither names a person.</li>
    <li>Switching a walk off, deleting it or deleting your account takes its streets out at once. When you leave a group, you choose whether your streets stay. They stay if you choose Private, or if an organiser removes you.</li>
  </ul>
</section>
<section>
  <h2>Why we keep it</h2>
  <p>{{ config.operator_name }} is the data controller. Prayer walks can reveal a religious belief, so we keep them only with the explicit consent you give when you create an account. You can withdraw it at any time by deleting the account.</p>
  <p>The companies that host our server, email and file storage handle your data on our behalf. Maps in the app come from Google, which learns which area you are viewing, under <a href="https://policies.google.com/privacy">its own privacy policy</a>.</p>
</section>
<section>
  <h2>How long we keep it</h2>
  <p>We keep a walk until you delete it or <a href="account-deletion">delete your account</a>. The areas that we hide stay until you delete your account, so that every walk from one place is trimmed the same way. So does a random code for each deleted walk, which stops another phone from bringing it back.</p>
  <p>A download of your data is available for 24 hours, and is then erased. Copies in our backups go when those backups expire.</p>
</section>
<section>
  <h2>Your rights</h2>
  <p>You may see, correct, download or erase your data, and object to or restrict its use. If the app does not do what you need, write to {% include "pages/contact_link.html" %}.</p>
  <p>You may also complain to the <a href="https://www.dataprotection.ie">Data Protection Commission</a> or the <a href="https://ico.org.uk">Information Commissioner’s Office</a>.</p>
</section>
{% endblock %}
