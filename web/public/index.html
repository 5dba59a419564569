<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="description" content="Plays MIDI music on a player piano, or on this device." />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#F7F3EA" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#12100E" media="(prefers-color-scheme: dark)" />
    <title>Midi Piano Player</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="icon" href="/icon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/icon.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: light-dark(#f7f3ea, #12100e);
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>Midi Piano Player needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
