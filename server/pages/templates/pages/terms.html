{% extends "pages/base.html" %}

{% block title %}Terms of use{% endblock %}

{% block content %}
  <article class="prose">
    <h1>Terms of use</h1>
    <p class="lead">
      Porchnote is a notebook for the homes you visit, and a place to read and write reviews of
      them. By using it, with an account or as a guest, you agree to these terms.
    </p>

    <h2>Your account</h2>
    <p>
      You must be 18 or older. Keep your password to yourself, and don’t pose as someone else.
      Agents must give their own current license number and brokerage.
    </p>

    <h2>What you write stays yours</h2>
    <p>
      You own your notes, photos, reviews and answers. You allow us to store them and to show them
      to the people you choose. Reviews and listing agents’ answers are public, and other people
      can share links to them. Ask before you photograph the inside of someone’s home.
    </p>

    <h2>Rules for reviews and answers</h2>
    <ul>
      <li>Write about homes you have seen, and say only what you believe is true.</li>
      <li>
        Write about the building, never about the people who live in it or nearby. Remarks on race,
        color, religion, sex, disability, family status or national origin can break the Fair
        Housing Act, and are not allowed.
      </li>
      <li>No harassment, threats, spam, or private details such as names and door codes.</li>
      <li>Don’t review your own listing, or take anything in return for a review.</li>
      <li>Agents: check your MLS rules before you comment on another broker’s listing.</li>
    </ul>

    <h2>Reports and moderation</h2>
    <p>
      We don’t tolerate abusive or objectionable content. You can report a review or block its
      author in the app. A review with three reports is hidden until a moderator has read it. We
      may remove content or suspend an account that breaks these terms.
    </p>

    <h2>Opinions, not advice</h2>
    <p>
      Scores, reviews, second opinions and seller reports are their authors’ opinions. They are not
      an inspection, an appraisal, or legal or financial advice. An agent who answers your question
      does not become your agent.
    </p>

    <h2>The service</h2>
    <p>
      Porchnote is provided as it is, without warranties. As far as the law allows, we are not
      liable for decisions made with it. You can stop using it and delete your account at any time.
      Our <a href="{% url 'privacy' %}">privacy policy</a> says what happens to your data.
    </p>

    <h2>Contact</h2>
    <p>Write to <a href="mailto:{{ contact_email }}">{{ contact_email }}</a>.</p>
  </article>
{% endblock %}
