{% extends "mail/templates/layout.html" %}
{% from "mail/templates/parts.html" import details, footnote %}
{% block content %}
<p>This gear from <strong>{{ workspace.name }}</strong> is checked out to you and was due back:</p>
{{ details(rows) }}
{% if unlisted_count %}
<p>And {{ unlisted_count }} more.</p>
{% endif %}
<p>Please return it, or let the team know if you need it longer.</p>
{{ footnote("You get at most one reminder a day, until the gear is back.") }}
{% endblock %}
