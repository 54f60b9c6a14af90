{% extends "accounts/emails/base.html" %}
{% block preheader %}Your link works once, for the next {{ lifetime_minutes }} minutes.{% endblock %}
{% block heading %}{{ subject }}{% endblock %}
{% block introduction %}Open this email on your phone and tap the button. It works once, for the next {{ lifetime_minutes }} minutes.{% endblock %}
{% block action %}{{ action }}{% endblock %}
{% block code_hint %}Or type this code in the app:{% endblock %}
{% block footer %}Didn’t ask for this? You can ignore it. Don’t share the link or the code: they open your account.{% endblock %}
