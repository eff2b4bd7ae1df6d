{% extends "pages/base.html" %}

{% block title %}Privacy policy{% endblock %}

{% block content %}
  <article class="prose">
    <h1>Privacy policy</h1>
    <p class="lead">
      Your visits are private until you share them. Your reviews are public. We show no ads and
      don’t sell your data.
    </p>

    <h2>What we store</h2>
    <ul>
      <li>
        <strong>Your account:</strong> your name, email address and a hash of your password. For
        agents, also a license number, brokerage and state. A guest gives none of these.
      </li>
      <li>
        <strong>Your visits:</strong> addresses, dates, notes, scores, prices and photos. We remove
        location and camera details from every photo.
      </li>
      <li>
        <strong>What you do here:</strong> your reviews, answers, questions, listing claims, links,
        reports and blocks, your partner and the agents you follow. When you open a review, we count
        the read under a keyed hash, not your name.
      </li>
    </ul>

    <h2>Who can see it</h2>
    <ul>
      <li>
        <strong>Visits</strong> are seen by you, by a partner you have linked with, and by anyone
        who has a link you made. You choose what a link shows. It stops working after 90 days, or
        as soon as you revoke it.
      </li>
      <li>
        <strong>Reviews, listing agents’ answers and agent profiles</strong> are public, with your
        name. A guest’s reviews are labeled “Guest”.
      </li>
      <li>
        <strong>Second opinions</strong> show the agent the address, your question and its date,
        never who asked.
      </li>
      <li>
        <strong>Follows, reads and reports</strong> are never shown to other users with your name.
        Our moderators see reports, listing claims and agents’ license details.
      </li>
    </ul>

    <h2>Your location, camera and photos</h2>
    <p>
      The app asks before using any of them, and works without them. Your location centers the map
      and finds homes near you. Our server receives coordinates to answer those searches, and keeps
      no history of where you have been. Only the photos you add to a visit are uploaded.
    </p>

    <h2>Other companies</h2>
    <p>
      The map comes from Mapbox, which receives your IP address and the area you are looking at. We
      turn its telemetry off. Our mail provider delivers codes and notifications, and you can turn
      notifications off in Account.
    </p>

    <h2>If you open a shared link</h2>
    <p>
      Shared pages set no cookies, run no scripts and load nothing from other companies. To count a
      review’s readers once a day, we store a keyed hash of your IP address. We also use IP
      addresses to limit abuse.
    </p>

    <h2>Taking and deleting your data</h2>
    <p>
      You can export your visits from My homes. Delete your account in the app under Account, or
      <a href="{% url 'account-deletion' %}">on the web</a>. That removes your profile, visits,
      photos, links, follows, claims and requests. Your reviews and answers stay, shown as “Former
      user”, so delete a review first if you want it gone.
    </p>

    <h2>Contact</h2>
    <p>
      For any question or request about your data, write to
      <a href="mailto:{{ contact_email }}">{{ contact_email }}</a>.
    </p>
  </article>
{% endblock %}
