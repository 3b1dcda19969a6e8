@font-face {
  font-family: Comfortaa;
  font-weight: 700;
  font-display: swap;
  src: url('../assets/heading.ttf');
}

:root {
  --background: #083d3b;
  --text: #ffffff;
  --text-muted: #cdede8;
  --highlight: #f4c25b;
  --border: #14625d;
  --completed: #f4c25b;
  --pending: #6fb5ad;
  --surroundings: #10524e;
  background: var(--background);
  color: var(--text);
  font-family: -apple-system, 'Segoe UI', Roboto, Arial, sans-serif;
  line-height: 1.35;
  overflow-wrap: anywhere;
  scrollbar-color: var(--border) var(--background);
}

* {
  box-sizing: border-box;
  margin: 0;
}

header,
aside,
section {
  padding: 1.25rem;
}

h1 {
  margin-top: 0.75rem;
  font-family: Comfortaa, sans-serif;
  font-size: 1.75rem;
  line-height: 1.2;
}

h2 {
  font-size: 1.25rem;
}

p,
small,
figcaption {
  color: var(--text-muted);
}

.dates {
  color: var(--highlight);
  font-weight: 700;
}

.dates span {
  display: inline-block;
}

.count {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  align-items: last baseline;
  column-gap: 0.4em;
  color: var(--text);
  font-size: 1.25rem;
}

.count strong {
  color: var(--highlight);
  font-size: 3.2em;
  line-height: 1.2;
}

.count span {
  flex: 1 4em;
}

.bar {
  margin: 0.25rem 0 1rem;
  overflow: hidden;
  border-radius: 0.25rem;
  background: var(--border);
}

.bar div {
  border-top: 0.5rem solid var(--highlight);
  border-radius: inherit;
}

.pending-summary,
.labels {
  display: none;
}

.thanks h2 {
  color: var(--highlight);
}

figure {
  position: relative;
  padding: 1rem 1.25rem 0;
  overflow: hidden;
}

figure svg {
  display: block;
  width: 100%;
  max-height: 80vh;
  overflow: visible;
  --line-width: 0.07rem;
}

figure path {
  fill: none;
  stroke: var(--color);
  stroke-width: calc(var(--line-width) * var(--weight, 1) * var(--density, 1));
  stroke-linecap: round;
  stroke-linejoin: round;
  vector-effect: non-scaling-stroke;
}

.dense {
  --density: 0.6;
}

.surroundings {
  --color: var(--surroundings);
}

.pending {
  --color: var(--pending);
}

.completed {
  --color: var(--completed);
  --weight: 2;
}

figcaption {
  position: relative;
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  gap: 0.25rem 1rem;
  margin-top: 1rem;
}

.legend::before {
  content: '';
  display: inline-block;
  width: 1.25em;
  margin-right: 0.4em;
  border-top: calc(0.13em * var(--weight, 1)) solid var(--color);
  vertical-align: middle;
}

aside {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 1.25rem;
}

aside p {
  flex: 1 9rem;
}

aside strong {
  display: block;
  color: var(--text);
  font-size: 1.6em;
  letter-spacing: 0.04em;
}

.qr-code svg {
  display: block;
  width: 8.5rem;
  height: auto;
  border-radius: 0.75rem;
}

ol {
  margin-top: 0.5rem;
  padding: 0;
  columns: 18rem;
  column-gap: 2rem;
}

li {
  display: flex;
  align-items: baseline;
  gap: 0.5em;
  padding-block: 0.5em;
  border-bottom: 1px solid var(--border);
  break-inside: avoid;
}

li span {
  flex: 1;
}
