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
      :is(button, [role='checkbox'], [role='radio'], [role='tab']):active:not(
          [aria-disabled]
        ) {
        opacity: 0.65;
      }
      #loading {
        margin: auto;
        color: #9dec2c;
        font:
          700 26px -apple-system,
          BlinkMacSystemFont,
          'Segoe UI',
          Roboto,
          Helvetica,
          Arial,
          sans-serif;
      }
    </style>
    <script async src="/warmUp.js"></script>
  </head>
  <body>
    <noscript>Daykeep needs JavaScript.</noscript>
    <div id="root"><div id="loading">Daykeep</div></div>
  </body>
</html>
