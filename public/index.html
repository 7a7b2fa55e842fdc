<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        background: #f4f1e8;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #0b0e13;
        }
      }
      #root {
        display: flex;
      }
      #fonts {
        opacity: 0;
        font-family: -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript. Bu uygulama için JavaScript gerekir.</noscript>
    <div id="root">
      <!-- Unseen text makes the browser load its fonts while the scripts are still being parsed. -->
      <p id="fonts" aria-hidden="true">Aa <b>Aa</b></p>
    </div>
  </body>
</html>
