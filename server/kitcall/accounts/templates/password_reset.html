{% extends "mail/templates/layout.html" %}
{% from "mail/templates/parts.html" import button, footnote %}
{% block content %}
<p>Someone asked to reset the password of your Kitcall account.</p>
{{ button("Choose a new password", url) }}
{{ footnote("The link works once and expires in an hour. If it wasn't you, ignore this message: your password stays as it is.") }}
{% endblock %}
