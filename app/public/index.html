<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#0077B6" />
    <title>Facility Maintenance</title>
    <link rel="icon" href="/icon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <link rel="manifest" href="/manifest.json" />
    <style>
      html, body, #root { height: 100%; }
      body { margin: 0; overflow: hidden; background: #0077b6; }
      #root { display: flex; }
      /* Two rings, so that one shows on any ground. */
      :focus-visible { outline: 2px solid #023e8a !important; outline-offset: 1px; box-shadow: 0 0 0 5px #bae6fd !important; }
      [role='grid'] :focus-visible { outline-color: #3b82f6 !important; outline-offset: -2px; box-shadow: none !important; }
      [tabindex='-1']:focus-visible { outline: none !important; box-shadow: none !important; }
      [role='grid'] { scrollbar-color: #94a3b899 transparent; }
      input { text-overflow: ellipsis; }
      textarea[rows='1']::placeholder { white-space: nowrap; overflow: hidden; text-overflow: ellipsis; }
      select { text-overflow: ellipsis; appearance: none; font-family: -apple-system, 'Segoe UI', Roboto, sans-serif !important; }
    </style>
  </head>
  <body>
    <noscript>Facility Maintenance needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
