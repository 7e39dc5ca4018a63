<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Kitcall</title>
    <style>
      body { display: grid; place-items: center; min-height: 100vh; margin: 0; background: linear-gradient(#1668cf 25%, #8dbdf0 55%, #f3f5f8 85%); color: #16191f; font: 16px/1.5 system-ui, sans-serif; }
      main { max-width: 320px; margin: 16px; padding: 32px 24px 16px; border-radius: 24px; background: #fff; text-align: center; }
      h1 { margin: 0; }
      p { margin: 8px 0 24px; color: #5b6472; }
      a { display: block; margin-bottom: 8px; padding: 14px 24px; border-radius: 26px; color: #0b63ce; font-weight: 600; text-decoration: none; }
      a.primary { background: #0b63ce; color: #fff; }
    </style>
  </head>
  <body>
    <main>
      <h1>Kitcall</h1>
      <p>{{ texts.explanation }}</p>
      <a class="primary" href="kitcall://items/{{ item_id }}">{{ texts.open_app }}</a>
      <a href="{{ public_url }}/app/">{{ texts.open_web }}</a>
    </main>
  </body>
</html>
