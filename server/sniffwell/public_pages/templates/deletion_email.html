{% extends "layout.html" %}
{% block title %}Delete your account{% endblock %}
{% block content %}
<p>You don’t need the app for this. Deleting is permanent, and here’s what happens.</p>
<ul class="summary">
  <li>Your email, pets, photos, addresses and messages to us are erased.</li>
  <li>Your points are lost. Donations you’ve made stay with the shelters.</li>
  <li>Your reviews, posts and comments stay without your name, unless you delete them too.</li>
  <li>You can’t sign up with the same email for 30 days.</li>
</ul>
<form method="post" action="/account-deletion">
  <label for="email">Email</label>
  <input id="email" name="email" type="email" value="{{ email }}" required
    autocomplete="email" placeholder="you@example.com"
    {% if error_code %}aria-describedby="form-error" autofocus{% endif %} />
  {% include "form_error.html" %}
  <p class="hint">We’ll send a six-digit code to confirm it’s you.</p>
  <button>Send code</button>
</form>
{% endblock %}
