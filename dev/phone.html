<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Fillrun</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./preview/phone.css" />
  </head>
  <body>
    <div id="root"></div>
    <div class="status-bar" aria-hidden="true">9:41<span class="battery"></span></div>
    <div class="home-indicator"></div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
