import { type ReactElement, useEffect, useState } from 'react';
import { WebView } from 'react-native-webview';
import type { WebPageProps } from '../services/views';
import { getApiBaseUrl } from './config';

/** A URL outside this list would go to `Linking` without reaching `isAllowedUrl`. */
const ORIGIN_WHITELIST = ['*'];

/** The server's own pages use HTTP in debug builds only. */
function isAllowedUrl(url: string): boolean {
  return url.startsWith('https://') || url.startsWith(`${getApiBaseUrl()}/`);
}

export function WebPage({
  url,
  onLoad,
  onError,
}: WebPageProps): ReactElement | null {
  const [newWindowUrl, setNewWindowUrl] = useState<string | null>(null);
  // Android loads `source` without calling `onShouldStartLoadWithRequest`.
  const isAllowed = isAllowedUrl(url);

  useEffect(() => {
    if (!isAllowed) {
      onError();
    }
  }, [isAllowed, onError]);

  if (!isAllowed) {
    return null;
  }
  return (
    <WebView
      source={{ uri: newWindowUrl ?? url }}
      originWhitelist={ORIGIN_WHITELIST}
      onShouldStartLoadWithRequest={request => isAllowedUrl(request.url)}
      onOpenWindow={({ nativeEvent: { targetUrl } }) => {
        if (isAllowedUrl(targetUrl)) {
          setNewWindowUrl(targetUrl);
        }
      }}
      thirdPartyCookiesEnabled={false}
      allowsBackForwardNavigationGestures
      onLoad={() => onLoad()}
      onError={() => onError()}
      onRenderProcessGone={() => onError()}
      onContentProcessDidTerminate={() => onError()}
    />
  );
}
