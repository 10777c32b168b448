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
      }
      #root {
        display: flex;
      }
      /* A change in a page does not lay out the router's thirty boxes around it. */
      .page {
        position: absolute;
        inset: 0;
        contain: strict;
      }
      /*
       * The router leaves a hidden tab within the Tab key's reach, and hides other screens with
       * `display: none`, where a list measures each row as 0 high and so draws them all. Hidden
       * this way, a screen keeps its layout for when it shows again.
       */
      div[aria-hidden='true']:has(.page) {
        display: flex !important;
        visibility: hidden;
        content-visibility: hidden;
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
