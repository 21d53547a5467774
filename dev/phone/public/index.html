<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Scanstead phone preview</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
        background: #3b3e4a;
      }
      #root {
        position: relative;
        display: flex;
        height: 100%;
        max-width: 430px;
        max-height: 932px;
        margin: auto;
        overflow: hidden;
      }
      /* A touch screen, or the browser's emulation of one, is filled as a tablet's would be. */
      @media (pointer: coarse) {
        #root {
          max-width: none;
          max-height: none;
        }
      }
      /* As on a phone, text shrinks only if its style says so, and then below its longest word. */
      :where([dir]) {
        flex-shrink: 0;
        min-width: 0;
      }
      input:focus,
      textarea:focus {
        outline: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
