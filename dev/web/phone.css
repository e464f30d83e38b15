@import './fonts.css';

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

/* On a phone, dragging selects no text. */
#root {
  display: flex;
  flex-direction: column;
  user-select: none;
}

* {
  scrollbar-width: none;
}

.notification {
  position: fixed;
  z-index: 10000;
  inset: 8px 8px auto;
  padding: 12px 16px;
  border: 0;
  border-radius: 16px;
  background: #2b2b2e;
  color: #fff;
  font: 14px/20px Inter-Medium;
  text-align: left;
  white-space: pre-line;
}

.cached-image {
  position: absolute;
  width: 100%;
  height: 100%;
}

/* On a phone, a multiline input grows with its text. */
textarea {
  field-sizing: content;
}

/* react-native-web ignores thumbColor while a Switch is on. */
div:has(+ input[role='switch']) {
  background-color: #fff !important;
}

/* A phone composites animated views. Without this, Chromium rasterizes them in every frame. */
[style*='transform'] {
  will-change: transform;
}
