<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icon.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #f5ead8;
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
      }
      #root [dir="auto"] {
        overflow-wrap: anywhere;
        hyphens: auto;
        hyphenate-limit-chars: 13 4 4;
      }
      :focus-visible {
        outline: 2px solid #201e1d !important;
        outline-offset: 2px;
      }
      /* A field shows focus on its frame. */
      input:focus-visible,
      textarea:focus-visible {
        outline: none !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
