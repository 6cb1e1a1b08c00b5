/* Fields draw their own focus border, and a phone shows no scrollbar gutter. */
input,
textarea {
  outline: none;
}

* {
  scrollbar-width: none;
}

/* A multiline input grows with its text on a phone. */
textarea {
  field-sizing: content;
}
