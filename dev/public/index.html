<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Yau Lok preview</title>
    <link rel="icon" href="data:," />
    <style>
      html {
        height: 100%;
        background: #8a938d;
      }
      /* A phone-wide column. `contain` keeps modals inside it. */
      body {
        height: 100%;
        max-width: 430px;
        margin: 0 auto;
        contain: strict;
      }
      #root {
        display: flex;
        height: 100%;
      }
      input {
        outline: none;
      }
    </style>
  </head>
  <body>
    <main id="root"></main>
  </body>
</html>
