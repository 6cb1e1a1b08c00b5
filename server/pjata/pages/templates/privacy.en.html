{% extends "pages/public_layout.html" %}

{% block title %}Your privacy{% endblock %}
{% block lead %}Pjata has no ads and never sells your data. Here is what we keep, and why.{% endblock %}

{% block content %}
  <article class="card prose">
    <h2>Browsing without an account</h2>
    <p>The app sends your location, or the city you chose, and what you search for, so that we can list what’s nearby. We use them to answer and don’t store them. The app never reads your location in the background. Your settings and the last lists you loaded stay on your phone.</p>
    <p>Our logs record the kind of request, its time and whether it worked. They hold no location, search text, email or IP address.</p>

    <h2>What we keep when you sign in</h2>
    <ul>
      <li><strong>Your account:</strong> email address, language, theme, notification radius, whether you run a restaurant, your active sign-ins, and when you joined, accepted the terms and agreed to AI features.</li>
      <li><strong>Your latest location</strong> or chosen city, to about 100 metres, for notifications about nearby offers. We keep no location history.</li>
      <li><strong>What you follow,</strong> your notifications and whether you read them, and your phone’s notification token if you allow notifications.</li>
      <li><strong>Your chat</strong> with the assistant.</li>
      <li><strong>Your reports.</strong> Our team sees them with your email address; the restaurant doesn’t. If you report an assistant reply, the team sees that reply and the message it answers. We keep those two until they are reviewed, even if you clear your chat.</li>
    </ul>

    <h2>If you run a restaurant</h2>
    <p>Its name, address, map position, phone, hours, menu, offers and photos are public once you publish them. Your email address isn’t. We also keep your drafts, the sales you record and any suspension with its reason. We remove location and camera details from every photo. Menu scans are private.</p>

    <h2>Who else receives data</h2>
    <ul>
      <li><strong>The email service</strong> gets your address, to deliver your code.</li>
      <li><strong>The address search service</strong> gets the places you type and the coordinates to look up, with nothing about your account.</li>
      <li><strong>An AI model,</strong> only after you agree, gets your recent chat messages, the names of your restaurants and menu sections, the text you translate and the menus you scan. We don’t send it your email address or location.</li>
      <li><strong>Apple or Google</strong> draws the map, so it sees your IP address and the area you view. It also delivers notifications, so it gets your notification token and their text. Directions open in your own maps app.</li>
      <li><strong>Google’s Firebase Crashlytics</strong> gets a report when the app fails: the place in our code, your phone’s model and system version, and an identifier of the installation. Reports hold none of your text, chat, email address or location.</li>
    </ul>

    <h2>How long we keep it</h2>
    <ul>
      <li>A code expires after 10 minutes, and is then deleted with the address it was sent to.</li>
      <li>To limit abuse, we count code requests for about an hour under a hash of your email and IP address.</li>
      <li>Menu scans and photos that you don’t use are deleted after about a day.</li>
      <li>Everything else stays until you remove it or <a href="/delete-account?lang=en">delete your account</a>. Deletion takes effect at once and is complete within 30 days.</li>
    </ul>
    <p>These web pages set one cookie, which remembers your language.</p>

    <h2>Your rights</h2>
    <p>You can ask to see, correct, export or delete your data, or withdraw your consent, at <a href="mailto:{{ contact_email }}">{{ contact_email }}</a>. You can turn off location and notifications in your phone’s settings. You can also complain to Albania’s Information and Data Protection Commissioner.</p>
  </article>
{% endblock %}
