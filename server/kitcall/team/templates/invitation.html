{% extends "mail/templates/layout.html" %}
{% from "mail/templates/parts.html" import button, footnote %}
{% block content %}
<p>{{ inviter_name }} invited you to join <strong>{{ workspace.name }}</strong> on Kitcall, where the team checks gear in and out.</p>
{{ button("Accept invitation", url) }}
{{ footnote("The link works once and expires in 7 days. If you weren't expecting it, you can ignore this message.") }}
{% endblock %}
