<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Mouy customer simulator</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="simulator.css" />
    <script type="module" src="simulator.js"></script>
  </head>
  <body>
    <aside>
      <h1>Customer simulator</h1>
      <section>
        <label>Bot or Page <select id="channel"></select></label>
        <label id="token-field">Bot token, to paste in the app <input id="token" readonly /></label>
        <button id="revoke-token">Revoke token</button>
        <form id="create-bot" class="row">
          <input name="name" aria-label="Bot name" placeholder="Bot name" required />
          <button>New bot</button>
        </form>
        <p>A Page is listed once it is linked in the app.</p>
      </section>
      <section>
        <label>Customer <select id="customer"></select></label>
        <button id="block-shop">Block the shop</button>
        <form id="create-customer" class="row">
          <input name="name" aria-label="Customer name" placeholder="Name" required />
          <button>New customer</button>
        </form>
      </section>
    </aside>
    <main>
      <div id="messages" role="log"></div>
      <p id="error" role="alert"></p>
      <form id="send-text" class="row">
        <input name="text" aria-label="Message" placeholder="Message" autocomplete="off" required />
        <button class="primary">Send</button>
      </form>
      <div class="row attachments">
        <button id="send-file">Photo or audio file…</button>
        <button data-kind="image">Sample photo</button>
        <button data-kind="voice">Sample voice note</button>
        <button data-kind="location">Location</button>
        <button data-kind="contact" data-text="+855 12 345 678">Phone number</button>
        <input id="file" type="file" accept="image/*,audio/*" hidden />
      </div>
    </main>
  </body>
</html>
