{% extends "layout.html" %}
{% block title %}{{ document.title }}{% endblock %}
{% block content %}
<p class="hint">Updated {{ "{0:%B} {0.day}, {0.year}".format(document.updated_on) }}</p>
<p class="summary">{{ document.summary }}</p>
{% for section in document.sections %}
<section>
  <h2>{{ section.heading }}</h2>
  {% for paragraph in section.paragraphs %}
  <p>{{ paragraph }}</p>
  {% endfor %}
</section>
{% endfor %}
{% endblock %}
