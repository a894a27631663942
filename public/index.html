<!doctype html>
<html lang="en-US">
  <head>
    <meta charset="utf-8" />
    <title>%WEB_TITLE%</title>
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="description" content="A private, offline wardrobe catalog and outfit tracker" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" media="(prefers-color-scheme: light)" content="#faf8f5" />
    <meta name="theme-color" media="(prefers-color-scheme: dark)" content="#151412" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="icon" href="/icon-192.png" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style id="expo-reset">
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        overscroll-behavior: none;
        background: light-dark(#faf8f5, #151412);
        -webkit-tap-highlight-color: transparent;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>Wardrobe Inventory needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
