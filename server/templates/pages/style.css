:root {
  color-scheme: light dark;
  --background: #f5f8f7;
  --surface: #ffffff;
  --border: #dce5e3;
  --text: #10201f;
  --text-muted: #52625f;
  --primary: #0b6f6b;
  --on-primary: #ffffff;
  --primary-container: #ddf3ef;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0d1415;
    --surface: #162022;
    --border: #29383b;
    --text: #eef5f4;
    --text-muted: #a0b2b0;
    --primary: #46dccb;
    --on-primary: #04211f;
    --primary-container: #123331;
  }
}

body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font-family: system-ui, sans-serif;
  font-size: 1.0625rem;
  line-height: 1.55;
  overflow-wrap: anywhere;
}

header,
main,
footer {
  padding: 1rem max(1rem, 50% - 21rem);
}

header {
  padding-block: 1.5rem;
  background: #083d3b;
  color: #ffffff;
}

header p {
  margin: 0;
  color: #cdede8;
}

.brand {
  display: flex;
  align-items: center;
  gap: 0.75rem;
  font-size: 1.25rem;
  font-weight: 700;
}

.brand svg {
  display: block;
  width: 2.5rem;
}

h1 {
  margin: 1.5rem 0 0.5rem;
  font-size: 1.75rem;
  line-height: 1.2;
}

h2 {
  margin: 0;
  font-size: 1.25rem;
  line-height: 1.3;
}

section {
  margin-bottom: 0.75rem;
  padding: 1.25rem;
  border: 1px solid var(--border);
  border-radius: 1rem;
  background: var(--surface);
}

section.summary {
  border-color: transparent;
  background: var(--primary-container);
}

section p,
section ul,
section ol {
  margin: 0.75rem 0 0;
}

ul,
ol {
  padding-left: 1.25rem;
}

li + li {
  margin-top: 0.5rem;
}

a {
  color: var(--primary);
}

.button {
  display: block;
  padding: 1rem 1.5rem;
  border-radius: 2rem;
  background: var(--primary);
  color: var(--on-primary);
  font-weight: 700;
  text-align: center;
  text-decoration: none;
}

.invitation {
  text-align: center;
}

.join-code {
  font-size: min(2.5rem, 10vw);
  font-weight: 700;
  letter-spacing: 0.04em;
}

footer {
  padding-top: 0;
  color: var(--text-muted);
}

footer nav {
  display: flex;
  flex-wrap: wrap;
  column-gap: 1.5rem;
}

footer nav a {
  padding-block: 0.75rem;
}
