<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      html {
        background: #05060f;
        color-scheme: dark;
        /* A drag must never reload the page or go back. */
        overscroll-behavior: none;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      #launch-message {
        margin: auto;
        padding: 16px;
        color: #ff9d4d;
        font: 15px monospace;
      }
      /*
       * Gesture-handler claims every drag, and forgets a detector's `touchAction` when its gesture
       * changes. Here the browser keeps vertical drags, to scroll.
       */
      [data-testid='history-list'] *,
      [data-testid='scroller'] :is([role='button'], [role='switch']) {
        touch-action: pan-y !important;
      }
    </style>
  </head>
  <body>
    <noscript>This game needs JavaScript.</noscript>
    <div id="root"><p id="launch-message" role="alert"></p></div>
  </body>
</html>
