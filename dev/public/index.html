<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <title>Tazzina</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: clip !important;
        background: light-dark(#fff8ef, #1c1712);
      }
      #root {
        display: flex;
      }
      #dev-panel {
        display: none;
      }
      @media (min-width: 900px) {
        html {
          display: flex;
          align-items: center;
          justify-content: center;
          gap: 40px;
          background: light-dark(#d9cfc2, #0f0b07);
        }
        /* The transform makes the frame the containing block of fixed-position modals. */
        body {
          width: 390px;
          height: min(844px, 100vh - 32px);
          border-radius: 32px;
          box-shadow: 0 12px 48px rgb(0 0 0 / 30%);
          transform: translateZ(0);
        }
        #root {
          box-sizing: border-box;
          padding-top: 12px;
        }
        #dev-panel {
          display: grid;
          gap: 12px;
          width: 280px;
          max-height: 100vh;
          overflow: auto;
          font:
            14px Figtree-Regular,
            sans-serif;
        }
        #dev-panel h2 {
          margin: 8px 0 0;
          font-size: 15px;
        }
        #dev-panel label,
        #dev-panel div {
          display: flex;
          flex-wrap: wrap;
          justify-content: space-between;
          gap: 6px;
        }
        #dev-panel button,
        #dev-panel select {
          padding: 4px 8px;
          font: inherit;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
