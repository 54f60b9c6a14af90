{% extends "accounts/pages/base.html" %}
{% block title %}Join your family on Starnest{% endblock %}
{% block heading %}You’re invited{% endblock %}
{% block introduction %}Look after your family’s routines, calendar and photos together.{% endblock %}
{% block help %}
  <h2>Don’t have the app yet?</h2>
  <p>Install Starnest on your phone, choose “Join with an invitation” and type this code. <code></code></p>
{% endblock %}
