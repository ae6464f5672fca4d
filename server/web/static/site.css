:root {
  color-scheme: light dark;
  --brand: #de1d55;
  --brand-text: #c9154a;
  --brand-surface: #fdebf0;
  --background: #fbfbfc;
  --surface: #fff;
  --surface-muted: #f3f3f6;
  --text: #16171c;
  --text-secondary: #64656e;
  --border: #e8e8ed;
  --danger-text: #c62f35;
}

@media (prefers-color-scheme: dark) {
  :root {
    --brand-text: #ff7a9c;
    --brand-surface: #33171f;
    --background: #101113;
    --surface: #18191d;
    --surface-muted: #25262b;
    --text: #f6f6f8;
    --text-secondary: #a9abb3;
    --border: #2b2d33;
    --danger-text: #ff7b80;
  }
}

* {
  box-sizing: border-box;
}

:focus-visible {
  outline: 2px solid var(--brand-text);
  outline-offset: 2px;
}

body {
  display: flex;
  flex-direction: column;
  max-width: 42rem;
  min-height: 100dvh;
  margin: 0 auto;
  padding: 0 18px;
  background: var(--background);
  color: var(--text);
  font:
    500 1rem/1.55 'Manrope Variable',
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

header {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 24px 0;
  font-size: 1.375rem;
  font-weight: 800;
  letter-spacing: -0.5px;
}

main {
  flex: 1;
  padding-bottom: 32px;
}

footer {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  column-gap: 10px;
  padding: 10px 0;
  border-top: 1px solid var(--border);
  font-size: 0.8125rem;
}

footer a {
  padding: 12px 0;
  color: var(--text-secondary);
  text-decoration: none;
}

h1 {
  margin: 10px 0;
  font-size: 2.125rem;
  font-weight: 800;
  line-height: 1.12;
  letter-spacing: -0.8px;
}

h2 {
  margin: 32px 0 8px;
  font-size: 1.25rem;
  font-weight: 800;
  letter-spacing: -0.3px;
}

p,
ul {
  margin: 0 0 14px;
}

ul {
  padding-left: 20px;
}

li + li {
  margin-top: 8px;
}

a,
.brand,
.overline,
li::marker {
  color: var(--brand-text);
}

a,
label {
  font-weight: 700;
}

.lead,
.note {
  color: var(--text-secondary);
}

.note,
label,
.error {
  font-size: 0.8125rem;
}

.card {
  margin: 24px 0 14px;
  padding: 18px;
  border: 1px solid var(--border);
  border-radius: 22px;
  background: var(--surface);
}

.highlights {
  border: 0;
  background: var(--brand-surface);
  font-weight: 700;
}

ul.highlights {
  padding-left: 38px;
}

input {
  width: 100%;
  min-height: 50px;
  margin-top: 6px;
  padding: 0 14px;
  border: 1px solid var(--border);
  border-radius: 14px;
  background: var(--surface-muted);
  color: inherit;
  font: inherit;
}

.code,
.invite strong {
  font-size: 1.375rem;
  font-weight: 800;
  letter-spacing: 4px;
}

.error {
  margin: 8px 0 0;
  color: var(--danger-text);
  font-weight: 700;
}

.button {
  display: block;
  width: 100%;
  margin-top: 14px;
  padding: 14px 18px;
  border: 0;
  border-radius: 16px;
  background: var(--brand);
  color: #fff;
  font: inherit;
  font-weight: 700;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button:active {
  opacity: 0.7;
}

.secondary {
  background: var(--surface-muted);
  color: var(--text);
}

.landing {
  max-width: 22rem;
  margin: 0 auto;
  text-align: center;
}

.landing .button {
  margin: 18px 0 14px;
}

.halo {
  display: grid;
  place-items: center;
  width: 144px;
  height: 144px;
  margin: 36px auto 52px;
  border-radius: 50%;
  background: var(--brand-surface);
  box-shadow: 0 0 0 28px color-mix(in srgb, var(--brand-surface), transparent);
}

.overline {
  margin: 0;
  font-size: 0.6875rem;
  font-weight: 800;
  letter-spacing: 0.8px;
  text-transform: uppercase;
}

.invite {
  padding: 10px;
  border-radius: 16px;
  background: var(--surface-muted);
  font-size: 0.8125rem;
}

.invite strong {
  display: block;
  user-select: all;
}
