<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, shrink-to-fit=no" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #f7f5f0;
      }
      #root {
        display: flex;
      }
      /* The browser's launch screen, until the app has loaded and draws over it. */
      #root:empty::before {
        content: "Plumward";
        margin: auto;
        font: 800 28px system-ui;
        color: #0f766e;
      }
    </style>
  </head>
  <body>
    <noscript>Plumward needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
