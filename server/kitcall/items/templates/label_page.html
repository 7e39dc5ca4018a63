<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>{{ texts.heading }} · Kitcall</title>
    {# Both public pages use the share page's styles. #}
    <link rel="icon" href="../share/assets/logo.svg" />
    <link rel="stylesheet" href="../share/assets/share.css" />
  </head>
  <body>
    <header><img src="../share/assets/logo.svg" alt="" width="40" height="40" /> Kitcall</header>
    <main>
      <div class="emblem" aria-hidden="true">
        <svg viewBox="0 0 24 24">
          <path d="M12.586 2.586A2 2 0 0 0 11.172 2H4a2 2 0 0 0-2 2v7.172a2 2 0 0 0 .586 1.414l8.704 8.704a2.426 2.426 0 0 0 3.42 0l6.58-6.58a2.426 2.426 0 0 0 0-3.42z" />
          <circle cx="7.5" cy="7.5" r=".5" />
        </svg>
      </div>
      <h1>{{ texts.heading }}</h1>
      {% if item_id %}
      <p>{{ texts.explanation }}</p>
      <a class="button" href="kitcall://items/{{ item_id }}">{{ texts.open_app }}</a>
      {% else %}
      <p>{{ texts.incomplete_link }}</p>
      {% endif %}
      <a class="button secondary" href="{{ public_url }}/app/">{{ texts.open_web }}</a>
    </main>
  </body>
</html>
