<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Fake Facebook login</title>
    <style>
      body {
        color: #14201e;
        font:
          16px/1.6 system-ui,
          sans-serif;
        margin: 0 auto;
        max-width: 400px;
        padding: 16px;
      }
      form {
        display: grid;
        gap: 12px;
      }
      button {
        background: #0369a1;
        border: 1px solid #0369a1;
        border-radius: 10px;
        color: #fff;
        font: inherit;
        min-height: 48px;
      }
      button:last-child {
        background: #fff;
        color: #0369a1;
      }
    </style>
  </head>
  <body>
    <h2>Fake Facebook login</h2>
    <form method="post">
      <label><input type="checkbox" name="allow_messaging" checked /> Allow messaging</label>
      $user_buttons
      <button>Cancel</button>
    </form>
  </body>
</html>
