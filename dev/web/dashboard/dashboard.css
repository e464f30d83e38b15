@import '../fonts.css';

:root {
  color-scheme: light dark;
  --page: light-dark(#e3e4de, #070a09);
  --card: light-dark(#fff, #19211d);
  --ink: light-dark(#141414, #f2f5f3);
  --quiet-ink: light-dark(#55555a, #a0aca6);
  --accent: light-dark(#196644, #4fcb8d);
  --danger: light-dark(#b01c1c, #f87171);
  --bezel: light-dark(#141414, #33403a);
}

body {
  margin: 0;
  background: var(--page);
  color: var(--ink);
  font: 14px/20px Inter-Medium;
}

main {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 32px;
  padding: 16px;
}

section {
  display: flex;
  flex-direction: column;
  gap: 10px;
  width: 402px;
}

iframe {
  width: 390px;
  height: clamp(568px, 100vh - 120px, 844px);
  border: 6px solid var(--bezel);
  border-radius: 32px;
}

aside {
  width: 280px;
  max-height: calc(100vh - 32px);
  overflow-y: auto;
}

h1,
h2 {
  margin: 0;
  font: 40px/48px BebasNeue-Regular;
}

h2 {
  margin-top: 24px;
  font-size: 30px;
}

p {
  margin: 0;
  color: var(--quiet-ink);
}

[role='alert'] {
  color: var(--danger);
}

a {
  color: var(--accent);
}

ul {
  margin: 0;
  padding: 0;
  list-style: none;
}

li {
  margin-bottom: 8px;
  padding: 12px 16px;
  border-radius: 18px;
  background: var(--card);
  color: var(--quiet-ink);
  overflow-wrap: anywhere;
}

strong {
  display: block;
  color: var(--ink);
  font: 16px/24px Inter-Bold;
}

button {
  padding: 6px 10px;
  border: 0;
  border-radius: 16px;
  background: var(--card);
  color: inherit;
  font: 13px/20px Inter-Bold;
  cursor: pointer;
}

button:hover {
  color: var(--accent);
}

.controls {
  display: flex;
  justify-content: space-between;
  padding: 0 4px;
}
