<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, shrink-to-fit=no" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icons/192.png" />
    <script>
      document.documentElement.dataset.theme = localStorage.getItem("theme");
    </script>
    <style>
      :root {
        color-scheme: light dark;
      }
      [data-theme="light"] {
        color-scheme: only light;
      }
      [data-theme="dark"] {
        color-scheme: dark;
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: light-dark(#f7f5f0, #101615);
      }
      #root {
        display: flex;
      }
      /* The browser's launch screen, until the app has loaded and draws over it. */
      #root:empty::before {
        content: "Plumward";
        margin: auto;
        font: 800 28px system-ui;
        color: light-dark(#0f766e, #5ccfbf);
      }
    </style>
  </head>
  <body>
    <noscript>Plumward needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
