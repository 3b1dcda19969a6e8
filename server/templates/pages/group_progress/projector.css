/* The overview is 80 by 45 rem, and fills a wide screen of any size. */
@media screen and (min-width: 800px) and (min-height: 480px) and (min-aspect-ratio: 5/4) {
  :root {
    font-size: min(100vw / 80, 100vh / 45);
  }

  .overview {
    position: relative;
    display: flex;
    flex-direction: column;
    gap: 1.5rem;
    height: 100vh;
    padding: 3.25rem 3.5rem 2.25rem;
    font-size: 1.25rem;
  }

  .overview > :not(figure) {
    z-index: 1;
    width: 28rem;
    padding: 0;
  }

  h1 {
    margin-top: 1rem;
    font-size: 2.6rem;
  }

  h1.long,
  .thanks h2 {
    font-size: 1.75rem;
  }

  .count {
    font-size: 1.75rem;
  }

  .count strong {
    font-size: 4em;
  }

  .pending-summary {
    display: block;
    overflow: hidden;
  }

  .pending-summary p {
    display: -webkit-box;
    overflow: hidden;
    -webkit-box-orient: vertical;
    -webkit-line-clamp: 3;
  }

  aside {
    margin-top: auto;
  }

  aside strong {
    font-size: 2em;
  }

  figure {
    position: absolute;
    inset: 0 0 0 31.5rem;
    padding: 3rem 3rem 3.5rem 3.5rem;
    mask-image: linear-gradient(to right, transparent, black 3rem);
  }

  figure svg {
    height: 100%;
    max-height: none;
    --line-width: 0.1rem;
  }

  figcaption {
    position: absolute;
    right: 1rem;
    bottom: 0.75rem;
    font-size: 1.05rem;
  }

  .pending-list {
    padding: 1rem 3.5rem 3rem;
  }
}
