{% set messages = {
  "VALIDATION_FAILED": "Enter an email address, like you@example.com.",
  "INVALID_SIGN_IN_CODE": "That code is wrong or has expired. Check it, or start over for a new one.",
  "MAIL_UNAVAILABLE": "We couldn’t send the email. Please try again.",
  "RATE_LIMITED": "That’s a lot of tries. Use a code we already sent, or start over a little later.",
} %}
{% if error_code %}
<p id="form-error" class="error" role="alert">
  {{ messages.get(error_code, "Something went wrong. Please try again.") }}
</p>
{% endif %}
