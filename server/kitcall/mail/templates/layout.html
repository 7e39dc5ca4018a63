{# Mail clients ignore style sheets and most layout properties, hence tables and inline styles. #}
<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light">
  <title>{{ subject }}</title>
</head>
<body style="margin:0;padding:24px 12px;background:#F3F5F8">
  <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0"
    style="max-width:560px;font:15px/23px Poppins,Helvetica,Arial,sans-serif;color:#16191F;word-break:break-word">
    <tr>
      <td style="padding:20px 22px;border-radius:24px 24px 0 0;border-bottom:3px solid #6FA3E3;background:#16191F;color:#FFFFFF;font-size:20px;font-weight:700">
        Kitcall
      </td>
    </tr>
    <tr>
      <td style="padding:28px 22px;border-radius:0 0 24px 24px;background:#FFFFFF">
        <h1 style="margin:0 0 12px;font-size:22px;line-height:28px">{% block heading %}{{ subject }}{% endblock %}</h1>
        {% block content %}{% endblock %}
      </td>
    </tr>
    <tr>
      <td align="center" style="padding:16px;color:#5B6472;font-size:13px">
        Sent by Kitcall for {{ workspace.name }}
      </td>
    </tr>
  </table>
</body>
</html>
