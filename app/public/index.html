<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <meta name="theme-color" content="#F7F9F5" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#0E1512" media="(prefers-color-scheme: dark)" />
    <title>PDF Reader Converter</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icon.png" />
    <style>
      html, body, #root { height: 100%; overscroll-behavior: none; }
      /* Hidden overflow could still be scrolled by focusing something in a sheet that is sliding in. */
      #root { overflow: clip; }
      body { overflow: hidden; background: #f7f9f5; }
      #root { display: flex; }
      ::selection { background: rgb(60 170 115 / 40%); }
      @media (prefers-color-scheme: dark) { body { background: #0e1512; } }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
