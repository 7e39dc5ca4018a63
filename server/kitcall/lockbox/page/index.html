<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Kitcall</title>
    <link rel="icon" href="share/assets/logo.svg" />
    <link rel="stylesheet" href="share/assets/share.css" />
    <script type="module" src="share/assets/share.js"></script>
  </head>
  <body data-state="loading">
    <header>
      <img src="share/assets/logo.svg" alt="" width="40" height="40" /> Kitcall
    </header>
    <main>
      <div class="emblem" aria-hidden="true">
        <svg viewBox="0 0 24 24" data-for="loading">
          <rect width="18" height="11" x="3" y="11" rx="2" />
          <path d="M7 11V7a5 5 0 0 1 10 0v4" />
        </svg>
        <svg viewBox="0 0 24 24" data-for="ready">
          <path
            d="M15 2H6a2 2 0 0 0-2 2v16a2 2 0 0 0 2 2h12a2 2 0 0 0 2-2V7Z" />
          <path d="M14 2v4a2 2 0 0 0 2 2h4M10 9H8M16 13H8M16 17H8" />
        </svg>
        <svg viewBox="0 0 24 24" data-for="expired">
          <circle cx="12" cy="12" r="10" />
          <path d="M12 6v6l4 2" />
        </svg>
        <svg viewBox="0 0 24 24" data-for="failed">
          <circle cx="12" cy="12" r="10" />
          <path d="M12 8v4M12 16h.01" />
        </svg>
      </div>
      <div aria-live="polite">
        <h1 id="heading"></h1>
        <p id="explanation"></p>
      </div>
      <noscript
        ><p>
          Turn on JavaScript: this page decrypts the document in your browser.
        </p></noscript
      >
      <progress aria-labelledby="heading" data-for="loading"></progress>
      <dl data-for="ready">
        <div>
          <dt data-message="file"></dt>
          <dd id="file-name"></dd>
        </div>
        <div>
          <dt data-message="size"></dt>
          <dd id="file-size"></dd>
        </div>
        <div>
          <dt data-message="expires"></dt>
          <dd id="expiry"></dd>
        </div>
      </dl>
      <a
        id="download"
        class="button"
        data-for="ready"
        data-message="download"></a>
      <button
        id="retry"
        class="button"
        type="button"
        data-message="retry"
        hidden></button>
    </main>
    <footer data-message="footer"></footer>
  </body>
</html>
