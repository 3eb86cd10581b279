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

/* A phone's width, and its status bar and home bar through the element that the app measures. */
#root {
  position: relative;
  max-width: 430px;
  margin: 0 auto;
}
[style*='safe-area-inset-top'] {
  padding: 44px 0 20px !important;
}
