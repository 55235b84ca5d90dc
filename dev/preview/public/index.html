<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Coldwright preview</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      input,
      textarea {
        outline: none;
      }
      .launcher {
        display: flex;
        flex: 1;
        gap: 48px;
        align-items: center;
        justify-content: center;
        background: #dde4ee;
        font:
          15px/1.5 system-ui,
          sans-serif;
        color: #0f172a;
      }
      .launcher iframe {
        width: 390px;
        height: min(844px, 94vh);
        border: 0;
        border-radius: 32px;
        box-shadow: 0 24px 60px #0a254055;
      }
      .launcher nav {
        display: grid;
        gap: 6px;
      }
      .launcher a {
        color: #0f4c81;
      }
    </style>
    <script src="/vendor/sqlite3.js"></script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
