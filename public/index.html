<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#0a0a0f" />
    <title>Hailcard</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="icon" href="/icons/192.png" />
    <link rel="apple-touch-icon" href="/icons/maskable.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        /* A swipe down leaves a sign. It must not reload the page. */
        overscroll-behavior: none;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #0a0a0f;
      }
      #root {
        display: flex;
      }
      noscript {
        color: #f0f0f5;
      }
    </style>
  </head>
  <body>
    <noscript>Hailcard needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
