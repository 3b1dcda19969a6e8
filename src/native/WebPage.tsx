import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { WebView } from 'react-native-webview';
import { useToast } from '../context/ToastContext';
import type { WebPageProps } from '../services/views';
import { getApiBaseUrl } from './config';

/** A URL outside this list would go to `Linking` without reaching `isAllowedUrl`. */
const ORIGIN_WHITELIST = ['*'];
const CONTACT_URL_PATTERN = /^(?:mailto|tel):([^?]*)/i;

/** The server's own pages use HTTP in debug builds only. */
function isAllowedUrl(url: string): boolean {
  return url.startsWith('https://') || url.startsWith(`${getApiBaseUrl()}/`);
}

export function WebPage({
  url,
  onLoad,
  onError,
}: WebPageProps): ReactElement | null {
  const { t } = useTranslation();
  const showToast = useToast();
  const [newWindowUrl, setNewWindowUrl] = useState<string | null>(null);
  // Android loads `source` without calling `onShouldStartLoadWithRequest`.
  const isAllowed = isAllowedUrl(url);

  useEffect(() => {
    if (!isAllowed) {
      onError();
    }
  }, [isAllowed, onError]);

  /** Opens `linkUrl` in the mail or phone app, if it is an address for one. */
  function openContactUrl(linkUrl: string): void {
    const match = CONTACT_URL_PATTERN.exec(linkUrl);
    if (match) {
      Linking.openURL(linkUrl).catch(() =>
        showToast(t('common.errors.noContactApp', { address: match[1] })),
      );
    }
  }

  if (!isAllowed) {
    return null;
  }
  return (
    <WebView
      source={{ uri: newWindowUrl ?? url }}
      originWhitelist={ORIGIN_WHITELIST}
      onShouldStartLoadWithRequest={request => {
        openContactUrl(request.url);
        // iOS also asks about frames, which start at about:blank or about:srcdoc.
        return isAllowedUrl(request.url) || request.url.startsWith('about:');
      }}
      onOpenWindow={({ nativeEvent: { targetUrl } }) => {
        openContactUrl(targetUrl);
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
