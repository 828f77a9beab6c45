<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <meta name="color-scheme" content="dark" />
    <meta name="theme-color" content="#000000" />
    <title>Daykeep</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        background: #000;
        color: #fff;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      :is(
          button,
          [role='checkbox'],
          [role='radio'],
          [role='switch'],
          [role='tab']
        ):active:not([aria-disabled]) {
        opacity: 0.65;
      }
      /* A sheet's scrolling area takes the focus when it opens, and needs no box. */
      [aria-modal] div[tabindex='0']:not([role]) {
        outline: none;
      }
    </style>
  </head>
  <body>
    <noscript>Daykeep needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
