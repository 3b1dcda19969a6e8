import axios from 'axios';
import {
  useEffect,
  useEffectEvent,
  useState,
  type CSSProperties,
  type ReactElement,
} from 'react';
import { StatusMessage } from '../../../src/components/common/StatusMessage';
import { useRuntime } from '../../../src/context/RuntimeContext';
import type { WebPageProps } from '../../../src/services/views';

/** The server forbids framing, so the page is fetched and shown as `srcDoc`. */
function ServerPage({
  url,
  onLoad,
  onError,
}: WebPageProps): ReactElement | null {
  const [html, setHtml] = useState<string | null>(null);
  const reportError = useEffectEvent(onError);
  useEffect(() => {
    axios.get<string>(url).then(
      response => setHtml(response.data),
      () => reportError(),
    );
  }, [url]);

  return html === null ? null : (
    <iframe
      title="Web page"
      srcDoc={`${html}<base href="${url}" target="_blank">`}
      onLoad={onLoad}
      style={frameStyle}
    />
  );
}

/** The preview makes no requests to other sites, so it offers a link. */
function ExternalPage({ url, onLoad, onError }: WebPageProps): ReactElement {
  const { isOnline } = useRuntime().services;
  const reportResult = useEffectEvent(() =>
    isOnline.getState() ? onLoad() : onError(),
  );
  useEffect(() => reportResult(), [url]);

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

export function PreviewWebPage(props: WebPageProps): ReactElement {
  const { apiBaseUrl } = useRuntime().services;
  const Page = props.url.startsWith(apiBaseUrl) ? ServerPage : ExternalPage;
  return <Page {...props} />;
}

const frameStyle: CSSProperties = { flex: 1, border: 0 };
