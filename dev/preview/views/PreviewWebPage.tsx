import {
  useEffect,
  useEffectEvent,
  type CSSProperties,
  type ReactElement,
} from 'react';
import { StatusMessage } from '../../../src/components/common/StatusMessage';
import { useRuntime } from '../../../src/context/RuntimeContext';
import type { WebPageProps } from '../../../src/services/views';

/** Shows the server's own pages. Other sites may refuse to load in an iframe, so they get a link. */
export function PreviewWebPage({
  url,
  onLoad,
  onError,
}: WebPageProps): ReactElement {
  const { apiBaseUrl, isOnline } = useRuntime().services;
  const reportResult = useEffectEvent(() =>
    isOnline.getState() ? onLoad() : onError(),
  );
  useEffect(() => reportResult(), [url]);

  if (url.startsWith(apiBaseUrl)) {
    return <iframe title="Web page" src={url} style={frameStyle} />;
  }
  return (
    <StatusMessage
      icon="web"
      title={new URL(url).hostname}
      message="On a phone, this website opens here."
      action={{
        label: 'Open in a new tab',
        onPress: () => window.open(url, '_blank', 'noopener'),
      }}
    />
  );
}

const frameStyle: CSSProperties = { flex: 1, border: 0, background: 'white' };
