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
      // Until its first part has arrived, the app can neither speak nor try again.
      addEventListener(
        "error",
        ({ target }) => {
          if (!target.matches?.("script[defer], [rel=stylesheet]")) return;
          document.documentElement.dataset.lost = navigator.language;
          const retry = () =>
            fetch(target.src ?? target.href)
              .then((file) => file.blob())
              .then(() => location.reload(), wait);
          const wait = () => setTimeout(retry, 3000);
          wait();
        },
        true,
      );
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
      [data-lost] #root:empty::after {
        content: var(--lost, "The connection dropped. Loading carries on as soon as it is back.");
        position: absolute;
        inset: calc(50% + 30px) 30px auto;
        font: 15px/1.4 system-ui;
        text-align: center;
        color: light-dark(#5b6370, #a8b3b1);
      }
      [data-lost|="de"] {
        --lost: "Die Verbindung ist weg. Sobald sie wieder da ist, geht es weiter.";
      }
      [data-lost|="fr"] {
        --lost: "La connexion est coupée. Le chargement reprendra dès son retour.";
      }
      [data-lost|="es"] {
        --lost: "Se perdió la conexión. La carga seguirá en cuanto vuelva.";
      }
      [data-lost|="pt"] {
        --lost: "A conexão caiu. O carregamento continua assim que ela voltar.";
      }
    </style>
  </head>
  <body>
    <noscript>Plumward needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
