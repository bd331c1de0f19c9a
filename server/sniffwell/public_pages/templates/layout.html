<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ self.title() }} · Sniffwell</title>
    <link rel="stylesheet" href="/pages.css" />
  </head>
  <body>
    <header>
      <svg width="30" height="30" viewBox="0 0 100 100" aria-hidden="true">
        <rect width="100" height="100" rx="28" fill="currentColor" />
        <g transform="rotate(20 50 50)">
          <ellipse cx="26" cy="47" rx="6.5" ry="8.5" transform="rotate(-24 26 47)" />
          <ellipse cx="40.5" cy="32" rx="7.2" ry="9.8" transform="rotate(-8 40.5 32)" />
          <ellipse cx="59.5" cy="32" rx="7.2" ry="9.8" transform="rotate(8 59.5 32)" />
          <ellipse cx="74" cy="47" rx="6.5" ry="8.5" transform="rotate(24 74 47)" />
          <path d="M50 48c-7 0-10.5 5-13.5 9.5S29 63.5 29 69.5c0 5.5 4.5 8.5 9.5 8.5 4.5 0 7.5-2 11.5-2s7 2 11.5 2c5 0 9.5-3 9.5-8.5 0-6-4.5-7.5-7.5-12S57 48 50 48Z" />
        </g>
      </svg>
      Sniffwell
    </header>
    <main>
      <h1>{% block title %}{% endblock %}</h1>
      {% block content %}{% endblock %}
    </main>
    <footer>
      <nav>
        <a href="/terms">Terms</a>
        <a href="/privacy">Privacy</a>
        <a href="/account-deletion">Delete account</a>
      </nav>
      <p>Need a hand? Write to <a href="mailto:{{ support_email }}">{{ support_email }}</a>.</p>
    </footer>
  </body>
</html>
