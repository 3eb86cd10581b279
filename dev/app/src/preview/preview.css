/* Makes the browser's form controls behave like a phone's. */
input:focus,
textarea:focus,
select:focus,
[tabindex]:focus:not(:focus-visible) {
  outline: none;
}
textarea {
  field-sizing: content;
}
