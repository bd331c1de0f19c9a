{% extends "layout.html" %}
{% block title %}Your account was deleted{% endblock %}
{% block content %}
<p>You’re signed out on every phone. Thank you for being part of Sniffwell.</p>
{% if delete_content %}
<p>Your reviews, posts and comments will be gone within a few minutes.</p>
{% endif %}
<p class="summary">If you’d like to come back, you can sign up with <strong>{{ email }}</strong> again in 30 days.</p>
{% endblock %}
