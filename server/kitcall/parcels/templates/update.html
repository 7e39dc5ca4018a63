{% extends "mail/templates/layout.html" %}
{% from "mail/templates/parts.html" import details %}
{% block content %}
<p style="margin:0">{{ summary }}</p>
{{ details(rows) }}
{% endblock %}
