@import './progress.css';

:root {
  --page: #fdfbf7;
  --card: #faf7f2;
  --band: #ede8de;
  --border: #ddd6c8;
  --ink: #1a1a1a;
  --quiet: #5a5248;
  --lead: #c8c0b0;
  --lead-quiet: #403a32;
  --good: #25593b;
  --bad: #9a2b22;
  --calm: #34506b;
  --warn: #6b4a00;
  --warn-wash: #f5e8c3;
}
@media (prefers-color-scheme: dark) {
  :root {
    --page: #17130f;
    --card: #211c17;
    --band: #2a241d;
    --border: #40372f;
    --ink: #f1e9dc;
    --quiet: #c2b9ac;
    --lead: #3a3028;
    --lead-quiet: #d3cabc;
    --good: #a5d4b0;
    --bad: #f3a79c;
    --calm: #adc7de;
    --warn: #e9c96f;
    --warn-wash: #372c12;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}
[hidden] {
  display: none !important;
}
html,
body {
  height: 100%;
}
body {
  display: flex;
  flex-direction: column;
  max-width: 560px;
  margin: auto;
  background: var(--page);
  color: var(--ink);
  /* The phone's own fonts: each of the app's is larger than this whole page. */
  font:
    1rem/1.5 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
[dir='rtl'] body {
  line-height: 1.75;
}
button,
textarea {
  min-height: 44px;
  padding: 8px 16px;
  border: 0;
  border-radius: 12px;
  background: var(--band);
  color: inherit;
  font: inherit;
}
button {
  flex: none;
  font-size: 0.875rem;
  font-weight: 700;
  cursor: pointer;
}
button:active {
  opacity: 0.7;
}
:disabled {
  opacity: 0.5;
  cursor: default;
}
#send,
[aria-pressed='true'],
.own {
  background: var(--ink);
  color: var(--page);
}

header {
  display: grid;
  grid-template-columns: 1fr auto;
  gap: 12px;
  align-items: center;
  padding: 16px 20px 12px;
}
h1 {
  font-size: 1.375rem;
  line-height: 1.35;
}
#place {
  color: var(--quiet);
  font-size: 0.875rem;
}
nav {
  display: flex;
  grid-column: 1 / -1;
  padding: 4px;
  border-radius: 16px;
  background: var(--band);
}
nav button {
  position: relative;
  flex: auto;
  padding-inline: 6px;
}
.unread::after {
  content: '';
  position: absolute;
  top: 4px;
  inset-inline-end: 4px;
  padding: 5px;
  border-radius: 50%;
  background: var(--bad);
}
main {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 0;
}
#notice:not(:empty) {
  margin: 0 20px;
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--warn-wash);
  color: var(--warn);
}

/* Reversed, it starts at its end and stays there as messages arrive. */
#scroller {
  display: flex;
  flex: 1;
  flex-direction: column-reverse;
  padding: 12px 20px;
  overflow-y: auto;
}
#earlier {
  display: block;
  margin: 0 auto 12px;
}
#vacant {
  padding: 24px;
  color: var(--quiet);
  text-align: center;
}
#messages {
  display: flex;
  flex-direction: column;
  gap: 8px;
}
article {
  align-self: flex-start;
  max-width: 85%;
  padding: 8px 14px;
  border-radius: 16px;
  background: var(--band);
}
.own {
  align-self: flex-end;
}
article p {
  white-space: pre-wrap;
}
article a {
  color: inherit;
}
article b,
time {
  font-size: 0.75rem;
}
time {
  opacity: 0.8;
}

form {
  display: flex;
  gap: 8px;
  align-items: flex-end;
  padding: 12px 20px;
  border-top: 1px solid var(--border);
}
textarea {
  flex: 1;
  min-width: 0;
  max-height: 8em;
  border: 1px solid var(--border);
  background: var(--card);
  resize: none;
  field-sizing: content;
}
::placeholder {
  color: var(--quiet);
}
