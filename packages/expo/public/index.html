<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="only light" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        overflow: hidden;
        overflow: clip;
        overscroll-behavior: none;
      }
      #root {
        display: flex;
        -webkit-user-select: none;
        user-select: none;
        -webkit-touch-callout: none;
        -webkit-tap-highlight-color: transparent;
      }
      /* A pinch or a double tap is for the model, not for the page. */
      * {
        touch-action: pan-x pan-y;
      }
      input {
        -webkit-user-select: text;
        user-select: text;
      }
      /* Fields show focus with their own outline, and a dialog takes focus only to hand it on. */
      input:focus,
      [role='dialog']:focus,
      [role='alertdialog']:focus {
        outline: none;
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
