{% extends "accounts/pages/base.html" %}
{% block title %}Sign in to Starnest{% endblock %}
{% block heading %}One more tap{% endblock %}
{% block introduction %}Open the app to finish signing in.{% endblock %}
{% block help %}
  <h2>Not on your phone?</h2>
  <p>The email also has a 6-character code. Type it in the Starnest app instead.</p>
{% endblock %}
