{% extends "layout.html" %}
{% block title %}There’s nothing to delete{% endblock %}
{% block content %}
<p>No Sniffwell account uses <strong>{{ email }}</strong>. It may have been deleted already.</p>
<p class="summary">Signed up with a different address? <a href="/account-deletion">Try another email</a>.</p>
{% endblock %}
