@font-face {
  font-family: "KantumruyPro-Regular";
  src: url("../assets/fonts/KantumruyPro-Regular.ttf");
}

@font-face {
  font-family: "KantumruyPro-SemiBold";
  src: url("../assets/fonts/KantumruyPro-SemiBold.ttf");
}

@font-face {
  font-family: "KantumruyPro-Bold";
  src: url("../assets/fonts/KantumruyPro-Bold.ttf");
}

html {
  background: #26313a;
  height: 100%;
}

/* The transform confines modals, which have a fixed position, to the width of a phone. */
body {
  height: 100%;
  margin: 0 auto;
  max-width: 480px;
  overflow: hidden;
  transform: translateZ(0);
}

#root {
  display: flex;
  height: 100%;
}

/* A phone draws neither scroll bars that take up space nor a focus ring inside a field. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* A browser clips an input's text to the line box, which cuts off Khmer subscripts. */
input {
  line-height: 1.8 !important;
}

input::placeholder {
  overflow: visible;
}

/* A multiline input grows with its text, as on a phone. */
textarea {
  field-sizing: content;
}
