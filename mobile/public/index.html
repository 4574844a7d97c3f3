<!doctype html>
<html lang="es">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>Delta Náutico</title>
    <link rel="icon" href="/icon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <meta name="theme-color" content="#0B4F9C" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      * {
        scrollbar-width: thin;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>Delta Náutico necesita JavaScript. Emergencias en el río: 106.</noscript>
    <div id="root"></div>
  </body>
</html>
