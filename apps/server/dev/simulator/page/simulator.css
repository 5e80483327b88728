@font-face {
  font-family: "Kantumruy Pro";
  src: url("fonts/KantumruyPro-Regular.ttf");
}
:root {
  color-scheme: light dark;
  --background: light-dark(#f6f8f8, #101418);
  --surface: light-dark(#ffffff, #151c22);
  --border: light-dark(#d5dfdc, #26313a);
  --text: light-dark(#14201e, #f7fafc);
  --text-muted: light-dark(#566a67, #7f8c96);
  --accent: light-dark(#0369a1, #7dd3fc);
  --on-accent: light-dark(#ffffff, #0a1117);
  --danger: light-dark(#b91c1c, #f87171);
}
* { box-sizing: border-box; margin: 0; min-width: 0; }
[hidden] { display: none; }
body { background: var(--background); color: var(--text); display: flex; flex-wrap: wrap; font: 15px/1.6 "Kantumruy Pro", sans-serif; gap: 16px; margin: 0 auto; max-width: 1100px; padding: 16px; }
h1 { font-size: 20px; }
aside, section, main, label:not([hidden]), #messages { display: flex; flex-direction: column; gap: 8px; }
aside { flex: 1 1 300px; gap: 16px; }
section, main { background: var(--surface); border: 1px solid var(--border); border-radius: 14px; padding: 16px; }
main { flex: 4 1 400px; height: calc(100vh - 32px); }
label, section p { color: var(--text-muted); }
input, select, button { background: var(--surface); border: 1px solid var(--border); border-radius: 10px; color: var(--text); font: inherit; height: 40px; padding: 0 12px; }
button { cursor: pointer; flex: none; }
button:hover { border-color: var(--accent); }
.row { display: flex; gap: 8px; }
.row input { flex: 1; }
.attachments { flex-wrap: wrap; }
#error { color: var(--danger); }
#messages { flex: 1; overflow-y: auto; }
.bubble { align-self: flex-start; border: 1px solid var(--border); border-radius: 12px; max-width: 75%; overflow-wrap: anywhere; padding: 8px 12px; white-space: pre-wrap; }
.bubble img, .bubble audio { display: block; max-width: 100%; }
.bubble img { height: 240px; object-fit: contain; }
.bubble.customer { align-self: flex-end; }
.bubble.customer, .primary { background: var(--accent); color: var(--on-accent); }
