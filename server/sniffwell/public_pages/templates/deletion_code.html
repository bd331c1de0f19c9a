{% extends "layout.html" %}
{% block title %}Check your email{% endblock %}
{% block content %}
<p>Enter the code sent to <strong>{{ email }}</strong>. If you don’t see it, look in your spam folder.</p>
<form method="post" action="/account-deletion/confirm">
  <input name="email" type="hidden" value="{{ email }}" />
  <label for="code">Six-digit code</label>
  <input id="code" name="code" class="code" required
    inputmode="numeric" autocomplete="one-time-code"
    {% if error_code %}aria-describedby="form-error" autofocus{% endif %} />
  {% include "form_error.html" %}
  <label class="checkbox">
    <input name="deleteContent" type="checkbox" {% if delete_content %}checked{% endif %} />
    Also delete my reviews, posts and comments
  </label>
  <button class="danger">Delete my account</button>
  <p class="hint">This can’t be undone. Wrong email or no code? <a href="/account-deletion">Start over</a>.</p>
</form>
{% endblock %}
