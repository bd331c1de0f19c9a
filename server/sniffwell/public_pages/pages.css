:root {
  color-scheme: light dark;
  --background: #ffffff;
  --primary: #825500;
  --primary-tint: #faf3e6;
  --text-primary: #111827;
  --text-secondary: #4b5563;
  --text-tertiary: #6b7280;
  --text-on-primary: #ffffff;
  --divider: #e5e7eb;
  --input-border: #8b93a1;
  --danger: #c91d1d;
  --danger-fill: #c91d1d;
  --text-on-danger: #ffffff;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #1a1714;
    --primary: #e2a958;
    --primary-tint: #33291a;
    --text-primary: #f5f1ea;
    --text-secondary: #cfc8bd;
    --text-tertiary: #a8a196;
    --text-on-primary: #2a1a00;
    --divider: #35302a;
    --input-border: #7c756b;
    --danger: #fca5a5;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
  background: var(--background);
  color: var(--text-secondary);
  font:
    1rem/1.5 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

header,
main,
footer {
  padding-inline: max(1rem, 50% - 19rem);
}

header {
  display: flex;
  align-items: center;
  gap: 0.5rem;
  min-height: 3.5rem;
  border-bottom: 1px solid var(--divider);
  color: var(--primary);
  font-size: 1.25rem;
  font-weight: 700;
}

header g {
  fill: var(--text-on-primary);
}

main {
  flex: 1;
  padding-block: 1.5rem 2.5rem;
}

footer {
  padding-block: 0.5rem 1.5rem;
  border-top: 1px solid var(--divider);
  font-size: 0.875rem;
}

nav {
  display: flex;
  flex-wrap: wrap;
  column-gap: 1.5rem;
}

nav a {
  padding-block: 0.75rem;
  text-decoration: none;
}

h1,
h2,
label,
strong {
  color: var(--text-primary);
}

h1 {
  font-size: 1.625rem;
  line-height: 1.3;
}

h2 {
  margin-top: 2rem;
  font-size: 1.125rem;
}

main p {
  margin-top: 0.625rem;
}

a {
  color: var(--primary);
  font-weight: 600;
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

.summary {
  margin-top: 1.25rem;
  padding: 1rem;
  border-radius: 1rem;
  background: var(--primary-tint);
  color: var(--text-primary);
  font-size: 0.9375rem;
}

ul.summary {
  display: grid;
  gap: 0.5rem;
  padding-left: 2rem;
}

::marker {
  color: var(--primary);
}

.hint {
  color: var(--text-tertiary);
  font-size: 0.875rem;
}

.error {
  color: var(--danger);
  font-size: 0.875rem;
}

form {
  margin-top: 1.5rem;
}

label {
  display: block;
  margin-bottom: 0.5rem;
  font-size: 0.875rem;
  font-weight: 600;
}

form > input,
button {
  width: 100%;
  min-height: 3rem;
  padding-inline: 0.75rem;
  border-radius: 0.5rem;
  font: inherit;
}

form > input {
  border: 1px solid var(--input-border);
  background: none;
  color: var(--text-primary);
}

form > input:focus-visible {
  outline-offset: -1px;
}

::placeholder {
  color: var(--text-tertiary);
}

.code {
  font-size: 1.5rem;
  font-weight: 700;
  letter-spacing: 0.3em;
  text-align: center;
}

.checkbox {
  display: flex;
  align-items: center;
  gap: 0.75rem;
  min-height: 2.75rem;
  margin-block: 1rem 0;
  font-size: 0.9375rem;
  font-weight: 400;
}

.checkbox input {
  flex: none;
  width: 1.375rem;
  height: 1.375rem;
  accent-color: var(--primary);
}

button {
  margin-top: 1rem;
  border: 0;
  background: var(--primary);
  color: var(--text-on-primary);
  font-weight: 600;
  cursor: pointer;
}

button:active {
  opacity: 0.7;
}

.danger {
  background: var(--danger-fill);
  color: var(--text-on-danger);
}
