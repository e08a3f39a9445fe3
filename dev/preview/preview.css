html {
  background: #cbd5e1;
}

/* A phone's width. The transform makes the body the containing block of the fixed-position sheets. */
body {
  direction: rtl;
  max-width: 430px;
  margin: 0 auto !important;
  transform: translateZ(0);
}

input,
textarea {
  outline: none;
}

textarea {
  field-sizing: content;
}
