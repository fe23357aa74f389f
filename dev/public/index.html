<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Steenke</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
        background: #101014;
      }

      #root {
        display: flex;
      }

      * {
        scrollbar-width: none;
      }

      /* The transform makes the frame the containing block of modals too. */
      @media (min-width: 520px) {
        html {
          display: grid;
          place-items: center;
          background: #2a2c35;
        }

        body {
          width: 390px;
          height: min(844px, 100vh - 32px);
          border-radius: 28px;
          box-shadow: 0 16px 60px #0009;
          transform: translateZ(0);
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
