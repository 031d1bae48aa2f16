:root {
  --background: light-dark(#f6f7fb, #0f1115);
  --surface: light-dark(#ffffff, #1a1d24);
  --surface-variant: light-dark(#eef0f5, #252932);
  --text: light-dark(#15171d, #f2f3f6);
  --text-secondary: light-dark(#525a68, #b4bbc8);
  --orange: light-dark(#b5400a, #ff9a5e);
  --orange-tint: light-dark(#fff1e8, #3a2214);
}

html,
body,
#root {
  height: 100%;
}

body {
  margin: 0;
  overflow: hidden;
  background: var(--background);
  color: var(--text);
  font-family: Inter, sans-serif;
  -webkit-font-smoothing: antialiased;
  -webkit-tap-highlight-color: transparent;
}

#root {
  display: flex;
  flex-direction: column;
  overflow: clip;
}

/* A phone shows no scrollbar and positions glyphs at fractions of a pixel. */
* {
  scrollbar-width: none;
  text-rendering: geometricPrecision;
}

/* The app draws its own focus border. */
input,
textarea {
  outline: none;
}

/* A multi-line input grows with its text, as on a phone. */
textarea {
  field-sizing: content;
}

/* A phone avoids a last line of one word or character. */
#root div,
[aria-modal] div {
  text-wrap-style: pretty;
}

/* react-native-web draws an older switch, and ignores `thumbColor` while it is on. */
div:has(> input[role='switch']) {
  width: 48px !important;
  height: 28px !important;

  > div:nth-child(1) {
    height: 100%;
    border-radius: 14px !important;
  }

  > div:nth-child(2) {
    top: 4px;
    translate: 4px;
    background: #ffffff !important;
  }

  &:has(:checked) > div:nth-child(2) {
    translate: -4px;
  }
}

/*
 * native-stack gives a covered screen `display: none`. FlashList would then
 * measure 0 px and mount every row.
 */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

:where(.plain-button) {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
