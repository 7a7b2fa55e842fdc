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
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript. Bu uygulama için JavaScript gerekir.</noscript>
    <div id="root"></div>
  </body>
</html>
