<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
        flex-direction: column;
      }
      /* A phone draws no focus ring and no permanent scroll bar. */
      * {
        outline: none;
        scrollbar-width: none;
      }
      .control-panel {
        position: fixed;
        top: 0;
        right: 0;
        z-index: 20000;
        padding: 2px 8px;
        background: Canvas;
        font: 12px system-ui;
      }
      .control-panel label {
        display: grid;
        margin: 8px 0;
      }
      /* In a desktop window, the app keeps a phone's width. */
      @media (min-width: 900px) {
        body {
          width: 430px;
          margin: auto;
          outline: 1px solid #8884;
          contain: layout;
          overflow: visible;
        }
        .control-panel {
          right: auto;
          left: 100%;
          margin: 12px;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
