/* Removes two browser defaults that phones do not have: the text field outline and the teal switch thumb. */
input:focus,
textarea:focus {
  outline: none;
}

div:has(> input[role='switch']) > div:nth-child(2) {
  background-color: #fff !important;
}

/* A phone keeps the layout of a covered screen. With display: none, its lists would lose their scroll position. */
div[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
