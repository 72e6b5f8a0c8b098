html,
body,
#root {
  height: 100%;
}

body {
  overflow: hidden;
  background: #ddd1c3;
  /* Korean wraps between words, not between syllables. */
  word-break: keep-all;
  text-wrap: pretty;
}

#root {
  display: flex;
}

/* Keeps whatever has keyboard focus out from under the tab bar. */
[role='main'] div {
  scroll-padding-block: 16px 96px;
}

/* Two rings, so that focus shows on the page and on brown alike. */
[tabindex]:not(input, textarea):focus-visible {
  outline: 2px solid #1e130e;
  outline-offset: -2px;
}

button[tabindex]:focus-visible,
[role][tabindex]:not(input, textarea):focus-visible {
  outline-offset: 2px;
  box-shadow: 0 0 0 2px #f7f1e9;
}
