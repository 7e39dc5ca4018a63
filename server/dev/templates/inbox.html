<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <title>Kitcall development inbox</title>
  <style>
    body { display: grid; grid-template-columns: 340px 1fr; height: 100vh; margin: 0; background: #F3F5F8; color: #16191F; font: 14px/20px system-ui, sans-serif; }
    nav { overflow: auto; background: #FFF; }
    h1 { display: flex; justify-content: space-between; margin: 0; padding: 18px; background: #16191F; color: #FFF; font-size: 16px; }
    h1 a { color: #6DB1FF; font-weight: 400; }
    nav > a { display: grid; padding: 12px 18px; border-bottom: 1px solid #E6E9EE; color: inherit; text-decoration: none; }
    nav > a[aria-current] { background: #EAF1FB; }
    main { display: grid; grid-template-rows: 1fr auto; }
    iframe { width: 100%; height: 100%; border: 0; }
    details, p { padding: 18px; }
    pre { white-space: pre-wrap; }
  </style>
</head>
<body>
  <nav>
    <h1>Development inbox <a href="/">Refresh</a></h1>
    {% for message in messages | reverse %}
    <a href="/?index={{ loop.revindex0 }}" {% if loop.revindex0 == selected_index %}aria-current="true"{% endif %}>
      <strong>{{ message.subject }}</strong> {{ message.recipient }}
    </a>
    {% endfor %}
  </nav>
  <main>
    {% if messages %}
    <iframe title="HTML part" sandbox="allow-popups allow-popups-to-escape-sandbox"
      srcdoc="<base target='_blank'>{{ messages[selected_index].html }}"></iframe>
    <details><summary>Text part</summary><pre>{{ messages[selected_index].text }}</pre></details>
    {% else %}
    <p>Nothing has been sent yet. Invite a teammate or reset a password, then refresh.</p>
    {% endif %}
  </main>
</body>
</html>
