{% macro button(label, url) %}
<p style="margin:24px 0">
  <a href="{{ url }}" style="display:inline-block;padding:14px 28px;border-radius:26px;background:#0B63CE;color:#FFFFFF;font-weight:600;text-decoration:none">{{ label }}</a>
</p>
{% endmacro %}

{# `rows` holds (label, value) pairs. #}
{% macro details(rows) %}
<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="margin:16px 0;font:inherit">
  {% for label, value in rows %}
  <tr>
    <td style="padding:10px 12px 10px 0;border-top:1px solid #E6E9EE;color:#5B6472">{{ label }}</td>
    <td align="right" style="padding:10px 0;border-top:1px solid #E6E9EE;font-weight:600">{{ value }}</td>
  </tr>
  {% endfor %}
</table>
{% endmacro %}

{% macro footnote(text) %}
<p style="margin:16px 0 0;color:#5B6472;font-size:13px;line-height:19px">{{ text }}</p>
{% endmacro %}
