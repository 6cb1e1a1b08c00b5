/* Fields draw their own focus border, and a phone shows no scrollbar gutter. */
input,
textarea {
  outline: none;
}

* {
  scrollbar-width: none;
}
