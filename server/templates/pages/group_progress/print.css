@page {
  size: A4;
  margin: 14mm;
}

@media print {
  :root {
    --background: #ffffff;
    --text: #000000;
    --text-muted: #333333;
    --highlight: #000000;
    --border: #cccccc;
    --completed: #c9992e;
    --pending: #000000;
    --surroundings: #e2e2e2;
    font-size: 10pt;
  }

  .overview {
    display: grid;
    grid-template-columns: 1fr auto;
  }

  header,
  aside,
  section {
    padding: 0;
  }

  h1 {
    margin-top: 0.25rem;
    font-size: 2.2rem;
  }

  h2 {
    margin-top: 1rem;
    break-after: avoid;
  }

  .count strong {
    font-size: 2.4em;
  }

  .bar {
    margin-bottom: 0.5rem;
    border: 1px solid var(--text);
    background: none;
  }

  aside {
    display: block;
    grid-area: 1 / 2;
    margin-left: 2rem;
    text-align: center;
  }

  .qr-code svg {
    margin-inline: auto;
  }

  figure,
  .thanks {
    grid-column: 1 / -1;
  }

  figure {
    margin-top: 1rem;
    padding: 1.25rem 1.25rem 0.5rem;
    border: 1px solid var(--border);
    border-radius: 0.5rem;
    break-inside: avoid;
  }

  figure svg {
    max-height: 140mm;
  }

  .completed {
    filter: none;
    --weight: 3.5;
  }

  .labels {
    display: block;
    font-weight: 700;
    dominant-baseline: central;
    text-anchor: middle;
    paint-order: stroke;
    stroke: var(--background);
    stroke-linejoin: round;
    stroke-width: 0.35em;
  }

  ol {
    columns: 3;
    column-gap: 1.5rem;
    font-size: 0.9rem;
  }

  li {
    padding-block: 0.3em;
    counter-increment: street;
  }

  li::before {
    content: '';
    flex: none;
    align-self: start;
    width: 1em;
    height: 1em;
    border: 1px solid var(--text);
  }

  .numbered span::before {
    content: counter(street) '. ';
    font-weight: 700;
  }
}
