// Replaces the page's content in place. A reload during a network failure would leave a projector
// on the browser's error page.

const REFRESH_INTERVAL_MS = 15_000;

let previousHtml = null;

async function refreshContent() {
  if (document.hidden) {
    return;
  }
  const response = await fetch(location.href, {
    signal: AbortSignal.timeout?.(REFRESH_INTERVAL_MS),
  });
  const html = await response.text();
  if (response.status === 404) {
    location.reload();
  } else if (response.ok && html !== previousHtml) {
    const page = new DOMParser().parseFromString(html, 'text/html');
    document
      .getElementById('content')
      .replaceChildren(...page.getElementById('content').childNodes);
    previousHtml = html;
  }
}

setInterval(() => refreshContent().catch(console.warn), REFRESH_INTERVAL_MS);
