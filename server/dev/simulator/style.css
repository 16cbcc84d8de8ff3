:root {
  color-scheme: light dark;
  --background: light-dark(#f3f4f9, #0c0f1b);
  --surface: light-dark(#ffffff, #181c2d);
  --fill: light-dark(#eff1f6, #21263a);
  --text: light-dark(#10152b, #f3f5fb);
  --text-muted: light-dark(#5d6680, #9aa2bc);
  --primary: light-dark(#2f54eb, #4263f0);
  --primary-text: light-dark(#2849db, #97aeff);
  --primary-soft: light-dark(#e8edff, #1d2754);
  --danger: light-dark(#c4212e, #ff8f96);
  --danger-soft: light-dark(#fdeaec, #411a23);
}

* {
  box-sizing: border-box;
  margin: 0;
}

[hidden] {
  display: none !important;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    15px/1.4 Inter,
    system-ui,
    sans-serif;
}

header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 16px;
  padding: 16px 24px;
  background: var(--surface);
}

h1 {
  display: flex;
  flex: 1 0 auto;
  align-items: center;
  gap: 12px;
  font-size: 20px;
}

h1 img {
  width: 36px;
}

h2 {
  font-size: 17px;
}

main {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(380px, 100%), 1fr));
  gap: 16px;
  padding: 24px;
}

main.narrow {
  grid-template-columns: minmax(0, 480px);
  justify-content: center;
}

section,
form {
  display: flex;
  flex-direction: column;
  gap: 12px;
}

section {
  padding: 20px;
  border-radius: 18px;
  background: var(--surface);
}

.row {
  display: flex;
  flex-flow: row wrap;
  align-items: end;
  gap: 8px;
}

.row label {
  flex: 1;
}

label {
  display: grid;
  gap: 4px;
  color: var(--text-muted);
  font-size: 13px;
}

label.checkbox {
  display: flex;
  align-items: center;
  gap: 8px;
  color: var(--text);
  font-size: inherit;
}

input:not([type='checkbox']),
select,
textarea,
button {
  min-height: 40px;
  padding: 8px 12px;
  border: 0;
  border-radius: 10px;
  background: var(--fill);
  color: var(--text);
  font-family: inherit;
  font-size: 15px;
}

button {
  background: var(--primary);
  color: #ffffff;
  font-weight: 600;
  cursor: pointer;
}

button.secondary {
  background: var(--primary-soft);
  color: var(--primary-text);
}

button.danger,
#error {
  background: var(--danger-soft);
  color: var(--danger);
}

button:disabled {
  opacity: 0.5;
  cursor: default;
}

#error {
  padding: 12px 24px;
}

.muted,
.log:empty::before {
  color: var(--text-muted);
  font-size: 13px;
}

.log {
  display: flex;
  flex-direction: column;
  gap: 6px;
  max-height: 340px;
  padding: 0;
  overflow-y: auto;
  list-style: none;
}

.log:empty::before {
  content: attr(data-empty);
}

.log li {
  padding: 8px 12px;
  border-radius: 12px;
  background: var(--fill);
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

.mail-body {
  white-space: pre-line;
}

#texts .log {
  height: 260px;
}

#texts li {
  align-self: start;
  max-width: 80%;
}

#texts li.sent {
  align-self: end;
  background: var(--primary);
  color: #ffffff;
}

#texts img {
  display: block;
  max-width: 100%;
  height: 120px;
  margin-block: 4px;
  border-radius: 8px;
  object-fit: cover;
}

#calls select {
  width: 0;
  min-width: 100%;
  text-overflow: ellipsis;
}

#calls li .row {
  margin-block: 8px 4px;
}
