<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.json" crossorigin="use-credentials" />
    <link rel="stylesheet" href="/own-host.css" />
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
      /* A screen, and one that another covers. */
      #root .layer {
        position: absolute;
        inset: 0;
        contain: strict;
        pointer-events: auto;
      }
      #root .covered {
        content-visibility: hidden;
      }
      @supports not (content-visibility: hidden) {
        #root .covered {
          display: none;
        }
      }
      #needs-own-host {
        position: fixed;
        inset: 22px;
        font: 18px/1.4 sans-serif;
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
    <main id="needs-own-host">
      <p lang="en">
        Pocket Money needs a host name of its own, such as money.example.com. It cannot be served under a path
        such as /money/.
      </p>
      <p lang="de">
        Pocket Money braucht einen eigenen Hostnamen, etwa money.example.com. Unter einem Pfad wie /money/
        läuft es nicht.
      </p>
      <p lang="da">
        Pocket Money skal have sit eget værtsnavn, f.eks. money.example.com. Det kan ikke køre under en sti
        som /money/.
      </p>
    </main>
  </body>
</html>
