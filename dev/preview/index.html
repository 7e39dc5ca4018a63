<!doctype html>
<html lang="en" data-server-url="SERVER_URL">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Kitcall preview</title>
    <link rel="icon" href="data:," />
    <style>
      /* STYLES */
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script
      id="bundle"
      src="BUNDLE_PATH"
      onerror="
        document.body.textContent =
          'The bundle did not build. Its error is at ' + this.src
      "></script>
  </body>
</html>
