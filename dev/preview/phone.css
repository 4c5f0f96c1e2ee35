@import './fonts.css';

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
#root {
  display: flex;
  flex-direction: column;
}
/* A phone draws no focus ring around a text field and no permanent scroll bars. */
input,
textarea {
  outline: none;
}
/* A phone's multiline field grows with its text. */
textarea {
  field-sizing: content;
}
* {
  scrollbar-width: none;
}
