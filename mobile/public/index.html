<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <link rel="icon" href="/app/favicon.png" />
    <link rel="apple-touch-icon" href="/app/icon-192.png" />
    <link rel="manifest" href="/app/manifest.webmanifest" />
    <style id="expo-reset">
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: hsl(var(--background));
      }
      #root {
        display: flex;
      }
      :focus-visible {
        outline: 2px solid hsl(var(--primary-text));
        outline-offset: 2px;
      }
    </style>
  </head>
  <body>
    <noscript>Billiard Club needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
