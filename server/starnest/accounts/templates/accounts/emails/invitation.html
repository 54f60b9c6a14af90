{% extends "accounts/emails/base.html" %}
{% block preheader %}Share the family’s routines, calendar and photos.{% endblock %}
{% block heading %}Join “<bdi>{{ household_name }}</bdi>”{% endblock %}
{% block introduction %}<span style="color:#EDEDF5;">{{ inviter_email }}</span> invited you to be a co-parent. You’ll look after the family’s routines, calendar and photos together, and see them on your TV.{% endblock %}
{% block action %}Accept the invitation{% endblock %}
{% block code_hint %}Or choose “Join with an invitation” in the Starnest app and type this code:{% endblock %}
{% block footer %}The invitation works once, for the next {{ lifetime_days }} days. If you don’t know the sender, you can ignore it.{% endblock %}
