<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Duskwork</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /*
       * On a phone a covered screen keeps its size, and a tab out of use isn't drawn. This does the same here.
       * Otherwise a covered list would measure its rows as 0 high, and draw every one of them.
       */
      [aria-hidden="true"][style*="display: none"],
      [style*="z-index: -1"] > [aria-hidden="true"] {
        display: flex !important;
        visibility: hidden;
      }
      :focus-visible {
        outline: 2px solid #8b5cf6;
        outline-offset: -2px;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
