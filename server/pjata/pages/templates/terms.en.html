{% extends "pages/public_layout.html" %}

{% block title %}Terms of use{% endblock %}
{% block lead %}The rules for finding and publishing offers on Pjata.{% endblock %}

{% block content %}
  <article class="card prose">
    <h2>What Pjata is</h2>
    <p>Pjata shows offers and menus that restaurants in Albania publish themselves. It’s free to use. Pjata takes no orders, bookings or payments: you buy from the restaurant, which is responsible for its food, prices and service.</p>
    <p>An offer can sell out or end early. Ask the restaurant about allergens and ingredients.</p>

    <h2>Your account</h2>
    <p>You can browse without an account. To have one you must be at least 16 and use an email address that is yours. Never share a sign-in code. You can <a href="/delete-account?lang=en">delete your account</a> at any time.</p>

    <h2>If you run a restaurant</h2>
    <ul>
      <li>List only a place that you own or are allowed to represent.</li>
      <li>Honour every offer while it’s active, and withdraw it when you can’t.</li>
      <li>Give prices in new lek. The usual price must be one that you really charge.</li>
      <li>Publish only text and photos that you have the right to use. They stay yours, and you allow us to store, resize and show them in Pjata.</li>
    </ul>

    <h2>What isn’t allowed</h2>
    <p>We don’t tolerate illegal, misleading, hateful, sexual or threatening content, spam, impersonation or publishing other people’s personal data. Don’t send reports that you know are false, and don’t disrupt the service.</p>

    <h2>Reports and suspension</h2>
    <p>Anyone with an account can report a restaurant, an offer or an assistant reply. We review reports and may suspend a restaurant that breaks these terms. It is then hidden and can’t publish offers. Its owner sees the reason in the app and can <a href="/contact?lang=en">ask us to review the decision</a>.</p>

    <h2>The assistant, translation and menu scans</h2>
    <p>These are automated and can be wrong. Check names, prices and times before you save or publish them. You’re responsible for what you publish.</p>

    <h2>Availability and changes</h2>
    <p>We can’t promise that Pjata is always available or that restaurants’ content is correct. When these terms change, we publish them here. Albanian law applies, and nothing here limits your rights as a consumer.</p>
    <p>Questions? Write to <a href="mailto:{{ contact_email }}">{{ contact_email }}</a>.</p>
  </article>
{% endblock %}
