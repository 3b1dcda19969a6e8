import {
  createFakeLinkService,
  type FakeLinkService,
} from '../../standIns/fakeLinkService';

/** The page's `link` parameter acts as the link that launched the app, once. */
export function createBrowserLinks(): FakeLinkService {
  const initialUrl = new URLSearchParams(location.search).get('link');
  window.parent.history.replaceState(null, '', location.pathname);
  return {
    ...createFakeLinkService(initialUrl),
    async openUrl(url) {
      window.open(url);
    },
  };
}
