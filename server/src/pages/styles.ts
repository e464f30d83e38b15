import { html } from './html';

export const STYLES = html`
  <style>
    :root {
      color-scheme: light dark;
      --page: #fafaf8;
      --card: #ffffff;
      --ink: #141414;
      --quiet-ink: #69696d;
      --line: #ecece8;
      --accent: #1f7a52;
      --on-accent: #ffffff;
      --danger: #c62222;
    }
    @media (prefers-color-scheme: dark) {
      :root {
        --page: #0e1311;
        --card: #19211d;
        --ink: #f2f5f3;
        --quiet-ink: #a0aca6;
        --line: #26302b;
        --accent: #4fcb8d;
        --on-accent: #08130d;
        --danger: #f87171;
      }
    }
    * {
      box-sizing: border-box;
    }
    body {
      max-width: 44rem;
      margin: 0 auto;
      padding: 0 24px;
      background: var(--page);
      color: var(--ink);
      font:
        1rem/1.6 Inter,
        system-ui,
        sans-serif;
      overflow-wrap: break-word;
    }
    header,
    footer {
      display: flex;
      flex-wrap: wrap;
      align-items: center;
      column-gap: 24px;
      padding: 16px 0;
    }
    header strong {
      margin-right: auto;
      color: var(--accent);
      font-size: 1.5rem;
    }
    footer {
      margin-top: 40px;
      border-top: 1px solid var(--line);
    }
    header a,
    footer a {
      padding: 10px 0;
    }
    h1 {
      margin: 16px 0;
      font-size: 2rem;
      line-height: 1.2;
    }
    h2 {
      margin: 32px 0 0;
      font-size: 1.2rem;
      line-height: 1.3;
    }
    p,
    ul,
    li {
      margin: 10px 0;
    }
    ul {
      padding-left: 20px;
    }
    a {
      color: var(--accent);
    }
    :focus-visible {
      outline: 3px solid var(--accent);
      outline-offset: 2px;
    }
    form {
      display: grid;
      gap: 12px;
      margin: 24px 0;
      padding: 20px;
      border: 1px solid var(--line);
      border-radius: 22px;
      background: var(--card);
    }
    input,
    button {
      width: 100%;
      padding: 12px 16px;
      border-radius: 18px;
      font: inherit;
    }
    input {
      border: 1px solid var(--quiet-ink);
      background: var(--page);
      color: inherit;
    }
    label,
    button {
      font-weight: 700;
    }
    button {
      border: 0;
      background: var(--accent);
      color: var(--on-accent);
      cursor: pointer;
    }
    button:active {
      opacity: 0.8;
    }
    button.danger {
      background: var(--danger);
    }
    [role='alert'] {
      margin: 0;
      color: var(--danger);
    }
  </style>
`;
